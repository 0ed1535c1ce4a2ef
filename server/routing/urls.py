from django.urls import path

from core.compression import compress_response
from routing import override_views, views

REPORT_QUEUE = "moderation/restriction-reports"

urlpatterns = [
    path("routes", compress_response(views.RouteListView.as_view())),
    path("routes/<uuid:route_id>", compress_response(views.RouteDetailView.as_view())),
    path("restrictions", compress_response(views.RestrictionListView.as_view())),
    path("restriction-reports", override_views.ReportListView.as_view()),
    path("restriction-reports/<uuid:report_id>", override_views.ReportDetailView.as_view()),
    path(REPORT_QUEUE, override_views.ReportQueueView.as_view()),
    path(f"{REPORT_QUEUE}/<uuid:report_id>/accept", override_views.ReportAcceptanceView.as_view()),
    path(f"{REPORT_QUEUE}/<uuid:report_id>/dismiss", override_views.ReportDismissalView.as_view()),
    path("moderation/restriction-overrides", override_views.OverrideListView.as_view()),
    path("moderation/restriction-overrides/<uuid:pk>", override_views.OverrideDetailView.as_view()),
]
