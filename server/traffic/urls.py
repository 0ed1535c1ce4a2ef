from django.urls import path

from traffic import views

urlpatterns = [
    path("traffic", views.TrafficListView.as_view()),
    path("traffic/<uuid:id>/report", views.TrafficReportView.as_view()),
    path("traffic/<uuid:id>/vote", views.TrafficVoteView.as_view()),
]
