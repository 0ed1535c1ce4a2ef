from django.urls import path

from reviews import views

urlpatterns = [
    path("campgrounds/<uuid:pk>", views.CampgroundDetailView.as_view()),
    path("campgrounds/<uuid:pk>/reviews", views.CampgroundReviewListView.as_view()),
    path("campgrounds/<uuid:pk>/tips", views.CampgroundTipListView.as_view()),
    path("reviews", views.ReviewCreateView.as_view()),
    path("reviews/<uuid:pk>/photos", views.PhotoCreateView.as_view()),
    path("tips", views.TipCreateView.as_view()),
    path("photos/<uuid:pk>", views.PhotoFileView.as_view()),
    path("photos/<uuid:pk>/thumbnail", views.PhotoFileView.as_view(file_field="thumbnail")),
]
