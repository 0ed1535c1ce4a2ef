from django.db import models


class RateLimitCounter(models.Model):
    """Requests counted for one hashed key until `expires_at`."""

    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
