from django.db import models

from accounts.models import User


class Subscription(models.Model):
    """A store purchase or an operator's grant. The latest expiry among them is the user's."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="subscriptions")
    store = models.CharField(max_length=16)
    purchase_id = models.TextField()
    expires_at = models.DateTimeField()
    # When the store stated `expires_at`. An older statement never replaces a newer one.
    stated_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["store", "purchase_id"], name="one_account_per_purchase"
            )
        ]

    def __str__(self) -> str:
        return f"{self.store} subscription until {self.expires_at}"
