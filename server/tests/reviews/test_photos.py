import uuid
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from reviews.models import ContentStatus, Photo, Review
from reviews.services import set_content_status
from tests.campgrounds.factories import create_verified_client, get_detail, post_review

pytestmark = pytest.mark.django_db(transaction=True)


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (60, 40))).save(output, image_format, **options)
    return output.getvalue()


@pytest.fixture
def upload_photo(verified_client, campground):
    review_id = post_review(verified_client, campground).json()["id"]

    def upload(content=None, photo_id=None, client=verified_client):
        file = SimpleUploadedFile("photo.jpg", content or encode_image())
        body = {"id": photo_id or uuid.uuid4(), "file": file}
        return client.post(f"/reviews/{review_id}/photos", body, format="multipart")

    return upload


def download_image(client, path):
    return Image.open(BytesIO(client.get(path, HTTP_ACCEPT="image/*").content))


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def test_photo_is_resized(upload_photo, anonymous_client):
    photo = upload_photo(encode_image(Image.new("RGB", (3200, 2400)))).json()

    assert download_image(anonymous_client, photo["path"]).size == (1600, 1200)
    assert download_image(anonymous_client, photo["thumbnailPath"]).size == (400, 300)


def test_photo_appears_on_its_review_and_as_the_cover(upload_photo, client, campground):
    photo = upload_photo().json()

    detail = get_detail(client, campground)

    assert detail["photos"] == detail["reviews"][0]["photos"] == [photo]
    assert detail["thumbnailPath"] == photo["thumbnailPath"]


def test_rotated_photo_comes_out_upright(upload_photo, client):
    image = Image.new("RGB", (60, 40), "black")
    image.paste("white", (0, 0, 30, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = upload_photo(encode_image(image, exif=exif)).json()

    upright = download_image(client, photo["path"]).convert("L")
    assert upright.size == (photo["width"], photo["height"]) == (40, 60)
    assert upright.getpixel((20, 5)) > 200 > upright.getpixel((20, 55))


def test_no_stored_file_keeps_metadata(upload_photo, settings):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"

    upload_photo(encode_image(exif=exif, comment="private", xmp=b"private"))

    contents = [path.read_bytes() for path in list_stored_files(settings)]
    assert [b"private" in content for content in contents] == [False, False]


@pytest.mark.parametrize(
    ("create_content", "expected_message"),
    [
        (lambda: b"plain text", "not a complete"),
        (lambda: encode_image(Image.effect_noise((400, 400), 50))[:3000], "not a complete"),
        (lambda: encode_image() + bytes(15 * 1024 * 1024), "15 MB"),
        (lambda: encode_image(Image.new("1", (7100, 7100)), "PNG"), "50 megapixels"),
    ],
)
def test_unacceptable_file_is_refused(upload_photo, settings, create_content, expected_message):
    response = upload_photo(create_content())

    assert response.status_code == 400
    assert expected_message in response.json()["fieldErrors"]["file"][0]
    assert list_stored_files(settings) == []


def test_replayed_upload_stores_one_photo(upload_photo, settings):
    upload_photo(photo_id=upload_photo().json()["id"])

    assert (Photo.objects.count(), len(list_stored_files(settings))) == (1, 2)


def test_seventh_photo_is_refused(upload_photo):
    assert [upload_photo().status_code for _ in range(7)] == [201] * 6 + [409]


def test_only_the_author_adds_photos(upload_photo):
    assert upload_photo(client=create_verified_client()).status_code == 404


def test_photo_of_a_hidden_review_is_not_served(upload_photo, client, campground):
    photo = upload_photo().json()

    set_content_status(Review.objects.get(), ContentStatus.HIDDEN)

    assert client.get(photo["path"]).status_code == 404
    assert get_detail(client, campground)["thumbnailPath"] is None


def test_account_deletion_removes_the_files_and_the_cover(
    upload_photo, verified_client, client, campground, settings
):
    upload_photo()

    verified_client.delete("/me")

    assert list_stored_files(settings) == []
    assert get_detail(client, campground)["thumbnailPath"] is None
