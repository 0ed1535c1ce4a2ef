from celery import shared_task
from django.core.files.base import ContentFile
from django.db import OperationalError, transaction

from reviews.images import IMAGE_EDGE_PX, THUMBNAIL_EDGE_PX, encode_jpeg
from reviews.models import Photo
from reviews.services import refresh_review_summary


@shared_task(autoretry_for=(OSError, OperationalError), retry_backoff=True, max_retries=8)
def process_photo(photo_id: str) -> None:
    """Replace a photo's upload with resized copies that have no EXIF. Safe to run twice."""
    with transaction.atomic():
        photo = Photo.objects.select_for_update().filter(id=photo_id).first()
        if photo is None:
            return
        if photo.upload:
            _replace_upload(photo)
        campground_id = photo.review.campground_id
    refresh_review_summary(campground_id)


def _replace_upload(photo: Photo) -> None:
    with photo.upload.open("rb") as file:
        data = file.read()
    image, thumbnail = encode_jpeg(data, IMAGE_EDGE_PX), encode_jpeg(data, THUMBNAIL_EDGE_PX)
    photo.image.save("image.jpg", ContentFile(image), save=False)
    photo.thumbnail.save("thumbnail.jpg", ContentFile(thumbnail), save=False)
    upload, photo.upload = photo.upload, ""
    photo.save()
    transaction.on_commit(lambda: upload.storage.delete(str(upload.name)))
