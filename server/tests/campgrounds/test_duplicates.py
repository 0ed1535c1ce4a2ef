"""Two stored parks that a later import recognizes as one."""

import pytest

from campgrounds.facts import CampgroundFacts
from campgrounds.models import Campground, SavedCampground
from campgrounds.services import apply_community_facts
from tests.campgrounds.factories import get_rating, post_review
from tests.campgrounds.sources import build_feature, build_nps_record
from trips.models import Trip


@pytest.fixture
def parks(import_sources):
    """The NPS park and the OSM park, stored while their names were unrelated."""
    import_sources(nps=[build_nps_record()], osm=[build_feature(name="Willow Campground")])
    return list(Campground.objects.order_by("name"))


@pytest.fixture
def import_matching_name(import_sources):
    return lambda: import_sources(osm=[build_feature(name="Aspen Campground")])


def get_listed_ids():
    return set(Campground.objects.filter(is_listed=True).values_list("id", flat=True))


def test_unused_duplicate_joins_the_agency_park(parks, import_matching_name):
    import_matching_name()

    assert get_listed_ids() == {parks[0].id}
    assert parks[0].source_records.count() == 2


def test_reviewed_park_keeps_its_id_and_rating(parks, import_matching_name, verified_client):
    post_review(verified_client, parks[1], overall=4)

    import_matching_name()

    assert get_listed_ids() == {parks[1].id}
    assert (get_rating(parks[1]), parks[1].types) == ((4, 1), ["nationalPark"])


def test_park_in_a_trip_keeps_its_id(parks, import_matching_name, user):
    Trip.objects.create(user=user, name="Weekend", stops=[{"campgroundId": str(parks[1].id)}])

    import_matching_name()

    assert get_listed_ids() == {parks[1].id}


def test_two_saved_parks_stay_separate(parks, import_matching_name, user):
    for park in parks:
        SavedCampground.objects.create(user=user, campground=park)

    import_matching_name()

    assert get_listed_ids() == {park.id for park in parks}


def test_closed_duplicate_does_not_close_the_other_park(parks, import_matching_name):
    apply_community_facts(parks[1].id, CampgroundFacts(is_closed=True))

    import_matching_name()

    assert get_listed_ids() == {parks[0].id}


def test_second_run_joins_nothing(parks, import_matching_name):
    import_matching_name()

    assert "0 updated, 0 unlisted, 0 duplicates joined" in import_matching_name()
