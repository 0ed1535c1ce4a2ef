import json
import re

from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_POST

from accounts.models import User
from dev.mailbox import get_mailbox_path


def get_sign_in_code(request: HttpRequest) -> JsonResponse:
    """Return the code in the newest message to `email`, so demo logins use the real flow."""
    mailbox_path = get_mailbox_path(request.GET.get("email", ""))
    match = re.search(r"\b\d{6}\b", mailbox_path.read_text()) if mailbox_path.exists() else None
    if match is None:
        raise Http404
    return JsonResponse({"code": match.group()})


@require_POST
def save_account(request: HttpRequest) -> JsonResponse:
    """Create or update an account with the given standing, for the end-to-end tests."""
    values = json.loads(request.body)
    user, _ = User.objects.update_or_create(
        email=values["email"],
        defaults={
            "display_name": values["displayName"],
            "role": values["role"],
            "verified": values["verified"],
            "pro": values["proExpiresAt"] is not None,
            "pro_expires_at": values["proExpiresAt"],
        },
    )
    return JsonResponse({"id": user.id})
