import pytest

from campgrounds.facts import CampgroundFacts
from campgrounds.services import apply_community_facts
from tests.campgrounds.factories import create_campground, get_detail, post_review


@pytest.fixture
def closed_park(verified_client):
    campground = create_campground(discounts={"aaa": True})
    post_review(verified_client, campground, overall=4)
    apply_community_facts(campground.id, CampgroundFacts(is_closed=True))
    return campground


def list_closed_ids(moderator_client):
    parks = moderator_client.get("/moderation/closed-parks").json()["results"]
    return [park["id"] for park in parks]


def reopen_park(moderator_client, campground):
    return moderator_client.post(f"/moderation/closed-parks/{campground.id}/reopen")


def test_only_closed_parks_are_listed(moderator_client, closed_park, campground):
    assert list_closed_ids(moderator_client) == [str(closed_park.id)]


def test_reopened_park_has_its_reviews_and_corrections(moderator_client, closed_park):
    reopen_park(moderator_client, closed_park)

    detail = get_detail(moderator_client, closed_park)
    assert (detail["avgRating"], detail["discounts"]) == (4, ["aaa"])
    assert list_closed_ids(moderator_client) == []


def test_reopened_park_reaches_a_synced_phone(moderator_client, closed_park):
    position = moderator_client.get("/campgrounds/changes").json()["nextUpdatedSince"]

    reopen_park(moderator_client, closed_park)

    changes = moderator_client.get("/campgrounds/changes", {"updatedSince": position}).json()
    assert [park["id"] for park in changes["results"]] == [str(closed_park.id)]


def test_reopening_a_listed_park_changes_nothing(moderator_client, campground):
    expected_detail = get_detail(moderator_client, campground)

    response = reopen_park(moderator_client, campground)

    assert response.status_code == 204
    assert get_detail(moderator_client, campground) == expected_detail
