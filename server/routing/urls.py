from django.urls import path
from django.views.decorators.gzip import gzip_page

from routing import override_views, views

REPORT_QUEUE = "moderation/restriction-reports"

urlpatterns = [
    path("routes", gzip_page(views.RouteListView.as_view())),
    path("routes/<uuid:route_id>", gzip_page(views.RouteDetailView.as_view())),
    path("restrictions", gzip_page(views.RestrictionListView.as_view())),
    path("restriction-reports", override_views.ReportListView.as_view()),
    path("restriction-reports/<uuid:report_id>", override_views.ReportDetailView.as_view()),
    path(REPORT_QUEUE, override_views.ReportQueueView.as_view()),
    path(f"{REPORT_QUEUE}/<uuid:report_id>/accept", override_views.ReportAcceptanceView.as_view()),
    path(f"{REPORT_QUEUE}/<uuid:report_id>/dismiss", override_views.ReportDismissalView.as_view()),
    path("moderation/restriction-overrides", override_views.OverrideListView.as_view()),
    path("moderation/restriction-overrides/<uuid:pk>", override_views.OverrideDetailView.as_view()),
]
