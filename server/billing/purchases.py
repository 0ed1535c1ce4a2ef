from dataclasses import dataclass
from datetime import datetime

from core.errors import ApiError

PRO_PRODUCT_IDS = frozenset({"app.rigway.pro.monthly", "app.rigway.pro.yearly"})


@dataclass(frozen=True)
class Purchase:
    """What a store has confirmed. A refunded or paused purchase has a past `expires_at`."""

    purchase_id: str
    expires_at: datetime
    stated_at: datetime
    # The user id that the app supplied at purchase, if any.
    account_id: str | None = None
    replaced_purchase_id: str | None = None


class InvalidReceiptError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(422, "invalid_receipt", f"The receipt is invalid: {reason}.")


class StoreUnavailableError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(503, "store_unavailable", f"The receipt cannot be checked: {reason}.")
