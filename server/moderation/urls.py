from django.urls import include, path

from moderation import queue_views, views

queue_patterns = [
    path("counts", queue_views.CountsView.as_view()),
    path("cases", queue_views.CaseListView.as_view()),
    path("cases/<uuid:pk>/decision", queue_views.CaseDecisionView.as_view()),
    path("verifications", queue_views.VerificationQueueView.as_view()),
    path("verifications/<uuid:pk>/decision", queue_views.VerificationDecisionView.as_view()),
    path("suggestions", queue_views.SuggestionQueueView.as_view()),
    path("suggestions/<uuid:pk>/decision", queue_views.SuggestionDecisionView.as_view()),
    path("closed-parks", queue_views.ClosedParkListView.as_view()),
    path("closed-parks/<uuid:pk>/reopen", queue_views.ParkReopeningView.as_view()),
    path("traffic-alerts", queue_views.TrafficAlertListView.as_view()),
    path("tickets", queue_views.TicketQueueView.as_view()),
    path("tickets/<uuid:pk>/reply", queue_views.TicketReplyView.as_view()),
    path("tickets/<uuid:pk>/close", queue_views.TicketCloseView.as_view()),
]

urlpatterns = [
    path("flags", views.FlagCreateView.as_view()),
    path("verification-requests", views.VerificationListView.as_view()),
    path("suggestions", views.SuggestionCreateView.as_view()),
    path("corrections", views.CorrectionCreateView.as_view()),
    path("moderation/", include(queue_patterns)),
]
