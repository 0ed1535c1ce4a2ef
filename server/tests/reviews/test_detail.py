from django.db import connection
from django.test.utils import CaptureQueriesContext

from campgrounds.facts import CampgroundFacts
from campgrounds.models import Campground
from campgrounds.services import apply_community_facts
from reviews.details import serialize_campground_details
from reviews.models import Review
from tests.campgrounds.factories import (
    create_campground,
    create_verified_client,
    get_detail,
    post_review,
    post_tip,
)


def test_park_without_reviews_has_unknown_scores(client, campground):
    detail = get_detail(client, campground)

    assert (detail["avgRating"], detail["avgDownMbps"]) == (None, None)
    assert detail["scores"]["sewer"] == {"average": None, "count": 0}


def test_detail_summarizes_scores_and_tow_parking(client, campground):
    post_review(create_verified_client(), campground, overall=5, sewer=5, towParking=True)
    post_review(create_verified_client(), campground, overall=2, sewer=2, towParking=False)
    post_review(create_verified_client(), campground, overall=5)

    detail = get_detail(client, campground)

    assert detail["scores"]["sewer"] == {"average": 3.5, "count": 2}
    assert detail["ratingCounts"] == [0, 1, 0, 0, 2]
    assert detail["towParking"] == {"yesCount": 1, "noCount": 1}


def test_detail_lists_the_median_speed_of_each_carrier(client, campground):
    for carrier, speed in [("att", 2), ("att", 5), ("att", 90), ("verizon", 40)]:
        post_review(create_verified_client(), campground, carrier=carrier, downMbps=speed)

    assert get_detail(client, campground)["carrierSpeeds"] == [
        {"carrier": "verizon", "medianDownMbps": 40, "reportCount": 1},
        {"carrier": "att", "medianDownMbps": 5, "reportCount": 3},
    ]


def test_only_the_author_waits_for_the_next_review(client, verified_client, campground):
    post_review(verified_client, campground)

    assert get_detail(verified_client, campground)["nextReviewAllowedAt"] is not None
    assert get_detail(client, campground)["nextReviewAllowedAt"] is None


def test_older_reviews_are_in_the_paged_list(client, campground):
    Review.objects.bulk_create(Review(campground=campground, overall=4) for _ in range(21))

    detail = get_detail(client, campground)
    page = client.get(f"/campgrounds/{campground.id}/reviews").json()

    assert (len(detail["reviews"]), detail["hasMoreReviews"]) == (20, True)
    assert len(page["results"]) == 21


def test_closed_park_is_not_found(client, campground):
    apply_community_facts(campground.id, CampgroundFacts(is_closed=True))

    assert client.get(f"/campgrounds/{campground.id}").status_code == 404


def test_details_for_a_pack_take_a_constant_number_of_queries(verified_client):
    query_counts = []
    for _ in range(3):
        campground = create_campground()
        post_review(verified_client, campground)
        post_tip(verified_client, campground)
        with CaptureQueriesContext(connection) as queries:
            details = serialize_campground_details(Campground.objects.all())
        query_counts.append(len(queries))

    assert [(len(detail["reviews"]), len(detail["tips"])) for detail in details] == [(1, 1)] * 3
    assert len(set(query_counts)) == 1
