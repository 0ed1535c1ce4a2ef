import uuid
from typing import Any

from django.db import transaction

from accounts.models import User
from core.errors import ApiError
from core.idempotency import create_once
from vehicles.limits import MAX_RVS_PER_USER
from vehicles.models import RvProfile


def create_rv(user: User, values: dict[str, Any]) -> RvProfile:
    """Create an RV. The user's first one becomes active."""
    rv_id = values.get("id") or uuid.uuid4()

    def create_row() -> RvProfile:
        # The lock makes concurrent requests count one after the other.
        User.objects.select_for_update(no_key=True).get(id=user.id)
        if user.rvs.count() >= MAX_RVS_PER_USER:
            raise ApiError(409, "too_many_rvs", f"An account holds {MAX_RVS_PER_USER} RVs at most.")
        rv = RvProfile.objects.create(**{**values, "id": rv_id, "user": user})
        User.objects.filter(id=user.id, active_rv_id=None).update(active_rv_id=rv.id)
        return rv

    return create_once(user.rvs.all(), rv_id, create_row)


def update_rv(rv: RvProfile, values: dict[str, Any]) -> RvProfile:
    changes = {attribute: value for attribute, value in values.items() if attribute != "id"}
    RvProfile.objects.filter(id=rv.id).update(**changes)
    rv.refresh_from_db()
    return rv


def activate_rv(rv: RvProfile) -> User:
    User.objects.filter(id=rv.user_id).update(active_rv_id=rv.id)
    return User.objects.get(id=rv.user_id)


@transaction.atomic
def delete_rv(rv: RvProfile) -> None:
    """Delete `rv`. If it was active, the oldest remaining RV becomes active."""
    successor = rv.user.rvs.exclude(id=rv.id).order_by("created_at").first()
    User.objects.filter(id=rv.user_id, active_rv_id=rv.id).update(
        active_rv_id=successor.id if successor else None
    )
    rv.delete()
