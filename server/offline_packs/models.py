import uuid
from typing import Any

from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver


class OfflinePackState(models.TextChoices):
    """The server's states. Downloading and its progress belong to each device."""

    QUEUED = "queued"
    READY = "ready"
    FAILED = "failed"


class OfflinePack(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    trip = models.ForeignKey("trips.Trip", models.CASCADE, related_name="offline_packs")
    route = models.ForeignKey("routing.Route", models.CASCADE, related_name="+")
    state = models.CharField(max_length=10, choices=OfflinePackState, default="queued")
    bbox = models.JSONField()
    # An estimate until the pack is ready.
    size_bytes = models.PositiveBigIntegerField()
    manifest = models.JSONField(null=True)
    file = models.FileField(upload_to="packs")
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"{self.id} ({self.state})"


@receiver(post_delete, sender=OfflinePack)
def delete_pack_file(instance: OfflinePack, **kwargs: Any) -> None:
    transaction.on_commit(lambda: instance.file.delete(save=False))
