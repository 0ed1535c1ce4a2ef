import uuid

import pytest

from reviews.models import Review
from tests.campgrounds.factories import (
    backdate_review,
    create_verified_client,
    get_detail,
    get_rating,
    post_review,
    post_tip,
)
from tests.factories import run_concurrently


def test_four_stars_after_two_stars_average_three(campground):
    post_review(create_verified_client(), campground, overall=2)
    post_review(create_verified_client(), campground, overall=4)

    assert get_rating(campground) == (3.0, 2)


@pytest.mark.parametrize("post", [post_review, post_tip])
def test_unverified_user_may_not_contribute(client, campground, post):
    response = post(client, campground)

    assert (response.status_code, response.json()["code"]) == (403, "verification_required")


@pytest.mark.parametrize(
    ("post", "values", "expected_field"),
    [
        (post_review, {"text": "x" * 19}, "text"),
        (post_review, {"text": "x" * 2001}, "text"),
        (post_review, {"overall": 6}, "overall"),
        (post_review, {"sewer": 0}, "sewer"),
        (post_review, {"downMbps": 12}, "carrier"),
        (post_review, {"downMbps": "NaN", "carrier": "att"}, "downMbps"),
        (post_tip, {"text": "four"}, "text"),
        (post_tip, {"text": "x" * 501}, "text"),
        (post_tip, {"category": "sleep"}, "category"),
    ],
)
def test_invalid_field_is_named(verified_client, campground, post, values, expected_field):
    response = post(verified_client, campground, **values)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [expected_field])


def test_text_that_looks_like_markup_is_returned_as_typed(verified_client, campground):
    text = "<b>Great</b> & quiet'); DROP TABLE reviews; --\nSecond line 🚐"
    post_review(verified_client, campground, text=text)

    assert get_detail(verified_client, campground)["reviews"][0]["text"] == text


@pytest.mark.parametrize("post", [post_review, post_tip])
def test_replay_returns_the_first_result(verified_client, campground, post):
    first = post(verified_client, campground)

    replay = post(verified_client, campground, id=first.json()["id"], text="x" * 30)

    assert (replay.status_code, replay.json()) == (201, first.json())


def test_review_of_an_unknown_park_is_not_found(verified_client, campground):
    response = post_review(verified_client, campground, campgroundId=str(uuid.uuid4()))

    assert response.status_code == 404


def test_second_review_within_30_days_is_refused(verified_client, campground):
    backdate_review(post_review(verified_client, campground), days=29, hours=23)

    response = post_review(verified_client, campground)

    assert (response.status_code, response.json()["code"]) == (409, "review_too_soon")


def test_review_after_30_days_replaces_the_older_one(verified_client, campground):
    backdate_review(post_review(verified_client, campground, overall=1), days=30)

    post_review(verified_client, campground, overall=5)

    reviews = get_detail(verified_client, campground)["reviews"]
    assert get_rating(campground) == (5, 1)
    assert [review["isSuperseded"] for review in reviews] == [False, True]


def test_deleted_account_leaves_anonymous_reviews_that_count_once(verified_client, campground):
    backdate_review(post_review(verified_client, campground, overall=1), days=31)
    post_review(verified_client, campground, overall=5)
    post_tip(verified_client, campground)
    other_client = create_verified_client()

    verified_client.delete("/me")
    post_review(other_client, campground, overall=4)

    detail = get_detail(other_client, campground)
    anonymous = [*detail["reviews"][1:], *detail["tips"]]
    assert [(entry["userId"], entry["authorName"]) for entry in anonymous] == [(None, None)] * 3
    assert get_rating(campground) == (4.5, 2)


@pytest.mark.django_db(transaction=True)
def test_concurrent_reviews_all_count(campground):
    clients = [create_verified_client() for _ in range(5)]

    run_concurrently(lambda index: post_review(clients[index], campground, overall=index + 1), 5)

    assert get_rating(campground) == (3, 5)


@pytest.mark.django_db(transaction=True)
def test_concurrent_reviews_by_one_user_store_one(verified_client, campground):
    responses = run_concurrently(lambda _: post_review(verified_client, campground), 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert Review.objects.count() == 1


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("post", [post_review, post_tip])
def test_contribution_notifies_open_detail_screens(verified_client, campground, live_events, post):
    post(verified_client, campground)

    event = {"type": "campground.changed", "campgroundId": str(campground.id)}
    assert live_events == [(f"campground.{campground.id}", event)]
