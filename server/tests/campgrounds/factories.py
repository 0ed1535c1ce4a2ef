import uuid
from datetime import timedelta

from django.utils import timezone

from campgrounds.facts import CampgroundFacts
from campgrounds.models import Campground
from campgrounds.services import apply_community_facts
from reviews.models import Review
from tests.factories import create_client, create_user

REVIEW_TEXT = "Level sites and steady power all week."


def create_campground(**facts):
    campground_id = uuid.uuid4()
    defaults = {"name": "Test RV Park", "lat": 38.7, "lng": -116.1}
    apply_community_facts(campground_id, CampgroundFacts(**{**defaults, **facts}))
    return Campground.objects.get(id=campground_id)


def create_verified_client():
    return create_client(create_user(verified=True))


def post_record(client, path, **values):
    return client.post(path, {"id": str(uuid.uuid4()), **values})


def post_review(client, campground, **values):
    defaults = {"campgroundId": str(campground.id), "overall": 4, "text": REVIEW_TEXT}
    return post_record(client, "/reviews", **{**defaults, **values})


def post_tip(client, campground, **values):
    defaults = {"campgroundId": str(campground.id), "category": "eat", "text": "Try the diner."}
    return post_record(client, "/tips", **{**defaults, **values})


def backdate_review(response, **age):
    created_at = timezone.now() - timedelta(**age)
    Review.objects.filter(id=response.json()["id"]).update(created_at=created_at)


def get_detail(client, campground):
    return client.get(f"/campgrounds/{campground.id}").json()


def get_rating(campground):
    campground.refresh_from_db()
    return campground.avg_rating, campground.review_count
