import re
import uuid

import pytest

from campgrounds.models import Campground
from moderation.urls import queue_patterns
from tests.campgrounds.factories import create_campground, get_detail, post_record

NEW_PARK = {"name": "Willow RV Park", "lat": 39.1, "lng": -115.9}


def request_verification(client):
    return post_record(client, "/verification-requests", message="Full-timer since 2019.")


def post_correction(client, campground, **values):
    return post_record(client, "/corrections", campgroundId=str(campground.id), **values)


def post_decision(moderator_client, queue, submission, decision):
    path = f"/moderation/{queue}/{submission.json()['id']}/decision"
    return moderator_client.post(path, {"decision": decision})


def get_verification_state(client):
    user = client.get("/me").json()
    return user["verified"], user["verificationRequested"]


@pytest.mark.parametrize("route", [str(pattern.pattern) for pattern in queue_patterns])
def test_queue_needs_the_moderator_role(verified_client, route):
    path = "/moderation/" + re.sub("<.*>", str(uuid.uuid4()), route)

    response = verified_client.post(path) if "<" in route else verified_client.get(path)

    assert (response.status_code, response.json()["code"]) == (403, "moderator_required")


def test_repeated_verification_request_is_queued_once(client, moderator_client):
    request_verification(client)
    request_verification(client)

    assert get_verification_state(client) == (False, True)
    assert moderator_client.get("/moderation/counts").json()["verifications"] == 1


@pytest.mark.django_db(transaction=True)
def test_approval_verifies_and_notifies_the_user(user, client, moderator_client, live_events):
    post_decision(moderator_client, "verifications", request_verification(client), "approve")

    assert get_verification_state(client) == (True, False)
    assert live_events == [(f"user.{user.id}", {"type": "user.changed"})]


def test_declined_user_may_ask_again(client, moderator_client):
    post_decision(moderator_client, "verifications", request_verification(client), "decline")
    assert get_verification_state(client) == (False, False)

    request_verification(client)

    requests = client.get("/verification-requests").json()["results"]
    assert [request["state"] for request in requests] == ["pending", "declined"]


def test_contradicting_decision_is_refused(client, moderator_client):
    request = request_verification(client)
    post_decision(moderator_client, "verifications", request, "decline")

    response = post_decision(moderator_client, "verifications", request, "approve")

    assert (response.status_code, get_verification_state(client)) == (409, (False, False))


def test_unverified_user_may_not_suggest(client):
    assert post_record(client, "/suggestions", **NEW_PARK).status_code == 403


def test_suggested_park_is_listed_once_after_approval(verified_client, moderator_client):
    suggestion = post_record(verified_client, "/suggestions", **NEW_PARK, discounts=["aaa"])
    assert not Campground.objects.exists()

    post_decision(moderator_client, "suggestions", suggestion, "approve")
    post_decision(moderator_client, "suggestions", suggestion, "approve")

    [park] = verified_client.get("/campgrounds").json()["results"]
    assert (park["name"], park["discounts"]) == ("Willow RV Park", ["aaa"])


def test_suggested_website_must_be_http(verified_client):
    response = post_record(verified_client, "/suggestions", **NEW_PARK, website="ftp://a.example")

    assert list(response.json()["fieldErrors"]) == ["website"]


def test_moderator_sees_only_what_a_correction_changes(verified_client, moderator_client):
    campground = create_campground(amenities={"wifi": True, "pool": True}, max_site_length_m=12)
    post_correction(verified_client, campground, amenities=["wifi", "store"], maxSiteLengthM=12)

    [pending] = moderator_client.get("/moderation/suggestions").json()["results"]

    assert (pending["addedAmenities"], pending["removedAmenities"]) == (["store"], ["pool"])
    assert pending["maxSiteLengthM"] is None


def test_overlapping_corrections_both_apply(verified_client, moderator_client, campground):
    corrections = [
        post_correction(verified_client, campground, amenities=[amenity])
        for amenity in ("wifi", "pool")
    ]

    for correction in corrections:
        post_decision(moderator_client, "suggestions", correction, "approve")

    assert get_detail(verified_client, campground)["amenities"] == ["wifi", "pool"]


def test_declined_correction_changes_nothing(verified_client, moderator_client, campground):
    correction = post_correction(verified_client, campground, isClosed=True)

    post_decision(moderator_client, "suggestions", correction, "decline")

    assert Campground.objects.get().is_listed


def test_correction_without_a_change_is_refused(verified_client, campground):
    assert post_correction(verified_client, campground, amenities=[]).status_code == 400


def test_new_park_names_the_nearest_listed_park(verified_client, moderator_client):
    create_campground(name="Aspen Campground", lat=39.104, lng=-115.904)
    create_campground(name="Willow Campground", lat=39.102, lng=-115.902)
    post_record(verified_client, "/suggestions", **NEW_PARK)
    post_record(verified_client, "/suggestions", **{**NEW_PARK, "lat": 39.2})

    pending = moderator_client.get("/moderation/suggestions").json()["results"]

    assert [item["nearbyParkName"] for item in pending] == ["Willow Campground", None]
