from django.urls import path

from maintenance import views

urlpatterns = [
    path("maintenance-tasks", views.TaskListView.as_view()),
    path("maintenance-tasks/<uuid:task_id>", views.TaskDetailView.as_view()),
    path("service-logs", views.ServiceLogListView.as_view()),
    path("service-logs/<uuid:log_id>", views.ServiceLogDetailView.as_view()),
]
