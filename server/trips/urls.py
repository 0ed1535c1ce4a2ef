from django.urls import path

from trips import views

urlpatterns = [
    path("trips", views.TripListView.as_view()),
    path("trips/import", views.TripImportView.as_view()),
    path("trips/<uuid:id>", views.TripDetailView.as_view()),
    path("trips/<uuid:id>/route", views.TripRouteView.as_view()),
    path("trips/<uuid:id>/detours", views.TripDetoursView.as_view()),
    path("trips/<uuid:id>/gpx", views.TripGpxView.as_view()),
]
