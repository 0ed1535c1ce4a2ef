from typing import Any

from django.db import transaction
from django.db.models.signals import pre_delete
from django.dispatch import receiver

from reviews.models import Photo
from reviews.services import refresh_review_summary


@receiver(pre_delete, sender=Photo)
def delete_photo_files(instance: Photo, **kwargs: Any) -> None:
    """After the commit, delete the photo's files and choose the park's cover photo again."""
    campground_id = instance.review.campground_id

    def finish_deletion() -> None:
        for file in (instance.upload, instance.image, instance.thumbnail):
            file.delete(save=False)
        refresh_review_summary(campground_id)

    transaction.on_commit(finish_deletion)
