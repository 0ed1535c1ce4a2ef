import uuid

from django.conf import settings
from django.db import models


class TicketState(models.TextChoices):
    """The fourth state, "queued", exists only on the phone, until the ticket is sent."""

    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    subject = models.TextField()
    message = models.TextField()
    state = models.TextField(choices=TicketState, default=TicketState.OPEN)
    reply = models.TextField(null=True)  # noqa: DJ001 (null in the API until answered)
    replied_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(fields=["state", "created_at"], name="ticket_queue")]

    def __str__(self) -> str:
        return f"ticket {self.id}"
