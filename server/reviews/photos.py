from uuid import UUID

from django.core.files import File
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from accounts.models import User
from core.background import dispatch_task
from core.errors import ApiError
from core.idempotency import create_once
from reviews.images import InvalidImageError, measure_image
from reviews.models import Photo, Review
from reviews.tasks import process_photo

MAX_PHOTOS_PER_REVIEW = 6


def add_photo(user: User, review_id: UUID, photo_id: UUID, file: "File[bytes]") -> Photo:
    try:
        width, height = measure_image(file, file.size)
    except InvalidImageError as error:
        raise ValidationError({"file": [str(error)]}) from error

    def insert_photo() -> Photo:
        review = get_object_or_404(Review.objects.select_for_update(), id=review_id, user=user)
        if review.photos.count() >= MAX_PHOTOS_PER_REVIEW:
            detail = f"A review may have {MAX_PHOTOS_PER_REVIEW} photos at most."
            raise ApiError(409, "too_many_photos", detail)
        photo = Photo(id=photo_id, review=review, user=user, width=width, height=height)
        photo.upload.save("upload", file)
        return photo

    photo = create_once(Photo.objects.filter(user=user), photo_id, insert_photo)
    dispatch_task(process_photo, str(photo.id))
    return photo
