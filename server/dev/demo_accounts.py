import json

from django.conf import settings

from accounts.models import User

DEMO_ACCOUNTS: dict[str, dict[str, str]] = json.loads(
    (settings.BASE_DIRECTORY.parent / "dev" / "demo-accounts.json").read_text()
)


def get_demo_user(kind: str) -> User:
    """Return the seeded user for `kind`: free, verified, pro or moderator."""
    return User.objects.get(email=DEMO_ACCOUNTS[kind]["email"])
