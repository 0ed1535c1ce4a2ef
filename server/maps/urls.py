from django.urls import path

from maps import views

urlpatterns = [
    path("tiles/<int:z>/<int:x>/<int:y>", views.TileView.as_view()),
    path("places", views.PlaceSearchView.as_view()),
]
