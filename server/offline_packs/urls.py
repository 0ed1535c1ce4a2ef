from django.urls import path

from offline_packs import views

urlpatterns = [
    path("packs", views.PackListView.as_view()),
    path("packs/estimate", views.PackEstimateView.as_view()),
    path("packs/<uuid:pack_id>", views.PackView.as_view()),
    path("packs/<uuid:pack_id>/file", views.PackFileView.as_view()),
]
