from django.urls import path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.views import get_sign_in_code, save_account

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("dev/sign-in-code", get_sign_in_code),
    path("dev/accounts", save_account),
]
