from django.urls import path

from offline_packs import views

urlpatterns = [
    path("packs", views.PackListView.as_view()),
    path("packs/estimate", views.PackEstimateView.as_view()),
    path("packs/<uuid:pk>", views.PackView.as_view()),
    path("packs/<uuid:pk>/file", views.PackFileView.as_view()),
]
