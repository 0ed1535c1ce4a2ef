from typing import Any

from django.db import transaction
from django.db.models.signals import pre_delete
from django.dispatch import receiver

from campgrounds.models import Campground
from campgrounds.services import lock_directory
from reviews.models import Photo
from reviews.services import refresh_review_summary


@receiver(pre_delete, sender=Photo)
def delete_photo_files(instance: Photo, **kwargs: Any) -> None:
    """After the commit, delete the photo's files and replace it if it was the park's cover."""
    # The worker may have replaced the upload since `instance` was loaded.
    photo = Photo.objects.select_for_update().filter(id=instance.id).first() or instance
    campground_id = photo.review.campground_id
    covered_parks = Campground.objects.filter(id=campground_id, thumbnail_path=photo.thumbnail_path)

    def finish_deletion() -> None:
        for file in (photo.upload, photo.image, photo.thumbnail):
            file.delete(save=False)
        with lock_directory():
            if covered_parks.exists():
                refresh_review_summary(campground_id)

    transaction.on_commit(finish_deletion)
