from django.conf import settings
from django.urls import include, path

urlpatterns = [path("", include(f"{domain}.urls")) for domain in settings.DOMAIN_APPS]

handler400 = "core.error_responses.render_bad_request"
handler404 = "core.error_responses.render_not_found"
handler500 = "core.error_responses.render_server_error"
