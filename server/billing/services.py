import uuid
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import Max
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.models import User
from billing.models import Subscription
from billing.purchases import Purchase
from core.errors import ApiError
from core.rate_limits import RateLimit, enforce_rate_limit
from live.events import get_user_topic, publish_event

OPERATOR_STORE = "operator"
RECEIPTS_PER_USER = RateLimit("receipts_per_user", 30, timedelta(hours=1))


def build_other_account_error() -> ApiError:
    return ApiError(409, "receipt_in_use", "The purchase belongs to another account.")


def was_bought_for_other_user(purchase: Purchase, user: User) -> bool:
    """A purchase made for an account that has since been deleted may move to a new one."""
    try:
        buyer_id = uuid.UUID(purchase.account_id or "")
    except ValueError:
        return False
    return User.objects.filter(id=buyer_id).exclude(id=user.id).exists()


def update_pro_expiry(user_id: uuid.UUID) -> User:
    user = User.objects.select_for_update(no_key=True).get(id=user_id)
    user.pro_expires_at = user.subscriptions.aggregate(latest=Max("expires_at"))["latest"]
    user.pro = user.pro_expires_at is not None and user.pro_expires_at > timezone.now()
    user.save(update_fields=["pro", "pro_expires_at"])
    publish_event(get_user_topic(user.id), {"type": "user.changed"})
    return user


def retire_subscription(store: str, purchase_id: str, retired_at: datetime) -> None:
    subscription = Subscription.objects.filter(store=store, purchase_id=purchase_id).first()
    if subscription is not None and subscription.expires_at > retired_at:
        subscription.expires_at = subscription.stated_at = retired_at
        subscription.save()
        update_pro_expiry(subscription.user_id)


@transaction.atomic
def record_purchase(user: User, store: str, purchase: Purchase) -> Subscription:
    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        store=store,
        purchase_id=purchase.purchase_id,
        defaults={"user": user, "expires_at": purchase.expires_at, "stated_at": purchase.stated_at},
    )
    if subscription.user_id != user.id:
        raise build_other_account_error()
    if purchase.stated_at > subscription.stated_at:
        subscription.expires_at = purchase.expires_at
        subscription.stated_at = purchase.stated_at
        subscription.save()
    if purchase.replaced_purchase_id is not None:
        retire_subscription(store, purchase.replaced_purchase_id, purchase.stated_at)
    subscription.user = update_pro_expiry(user.id)
    return subscription


def redeem_receipt(user: User, store: str, receipt: str) -> User:
    enforce_rate_limit(RECEIPTS_PER_USER, user.id)
    purchase: Purchase = import_string(settings.RECEIPT_VERIFIERS[store])(receipt)
    if was_bought_for_other_user(purchase, user):
        raise build_other_account_error()
    subscription = record_purchase(user, store, purchase)
    if subscription.expires_at <= timezone.now():
        raise ApiError(422, "receipt_expired", "The purchase has expired, or is not active.")
    return subscription.user


def grant_pro(user: User, expires_at: datetime) -> User:
    purchase = Purchase(purchase_id=str(user.id), expires_at=expires_at, stated_at=timezone.now())
    return record_purchase(user, OPERATOR_STORE, purchase).user
