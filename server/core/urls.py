from django.urls import path
from django.views.decorators.gzip import gzip_page
from django.views.generic import RedirectView

from core import views

urlpatterns = [
    path("health", views.get_health),
    path("ready", views.get_readiness),
    path("", RedirectView.as_view(url="/planner/")),
    path("planner", RedirectView.as_view(url="/planner/")),
    path("planner/", views.serve_planner),
    path("planner/<path:path>", gzip_page(views.serve_planner)),
]
