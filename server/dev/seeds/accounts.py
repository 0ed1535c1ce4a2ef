from datetime import timedelta

from django.utils import timezone

from accounts.models import Role, User
from dev.demo_accounts import DEMO_ACCOUNTS
from vehicles.models import RvProfile, RvType


def seed() -> None:
    for kind, account in DEMO_ACCOUNTS.items():
        is_pro = kind in {"pro", "moderator"}
        user = User.objects.create(
            email=account["email"],
            display_name=account["displayName"],
            role=Role.MODERATOR if kind == "moderator" else Role.RVER,
            verified=kind != "free",
            pro=is_pro,
            pro_expires_at=timezone.now() + timedelta(days=365) if is_pro else None,
        )
        rv = RvProfile.objects.create(
            user=user,
            name="Big Sky",
            type=RvType.CLASS_A,
            height_m=4.064,
            length_m=12.192,
            weight_kg=10886.217,
            odometer_km=67_590,
        )
        user.active_rv_id = rv.id
        user.save()
