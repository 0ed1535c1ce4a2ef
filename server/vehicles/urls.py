from django.urls import path

from vehicles import views

urlpatterns = [
    path("rvs", views.RvListView.as_view()),
    path("rvs/<uuid:id>", views.RvDetailView.as_view()),
    path("rvs/<uuid:id>/activate", views.ActivateRvView.as_view()),
]
