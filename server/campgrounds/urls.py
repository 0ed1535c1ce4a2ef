from django.urls import path

from campgrounds import views

urlpatterns = [
    path("campgrounds", views.CampgroundListView.as_view()),
    path("campgrounds/changes", views.CampgroundChangesView.as_view()),
    path("saved-campgrounds", views.SavedCampgroundListView.as_view()),
    path("saved-campgrounds/<uuid:pk>", views.SavedCampgroundView.as_view()),
]
