from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from campgrounds.models import Campground
from campgrounds.serializers import CampgroundSerializer
from tests.campgrounds.factories import create_campground, post_review
from tests.factories import create_client, create_user


def get_names(client, **query):
    return {park["name"] for park in client.get("/campgrounds", query).json()["results"]}


def parse_timestamps(summary):
    names = ("dataChangedAt", "updatedAt")
    return {**summary, **{name: datetime.fromisoformat(summary[name]) for name in names}}


def test_bbox_returns_only_the_parks_inside(client):
    create_campground(name="Inside", lat=38.5, lng=-116.5)
    create_campground(name="North", lat=39.5, lng=-116.5)
    create_campground(name="East", lat=38.5, lng=-115.5)

    assert get_names(client, bbox="-117,38,-116,39") == {"Inside"}


def test_bbox_may_cross_the_antimeridian(client):
    create_campground(name="Adak", lat=51.9, lng=-176.6)
    create_campground(name="Attu", lat=52.8, lng=173.2)
    create_campground(name="London", lat=51.5, lng=-0.1)

    assert get_names(client, bbox="170,50,-170,55") == {"Adak", "Attu"}


@pytest.mark.parametrize("bbox", ["1,2,3", "a,b,c,d", "0,10,1,5", "-200,0,0,1", "nan,0,1,1"])
def test_invalid_bbox_is_named(client, bbox):
    response = client.get("/campgrounds", {"bbox": bbox})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["bbox"])


def test_name_search_matches_every_word_in_any_case(client):
    create_campground(name="Cottonwood Creek RV Resort")
    create_campground(name="Cottonwood Campground")

    assert get_names(client, q="resort cottonwood") == {"Cottonwood Creek RV Resort"}


def test_pages_cover_every_park_once(client):
    expected_ids = sorted(str(create_campground().id) for _ in range(4))

    first = client.get("/campgrounds", {"limit": 2}).json()
    second = client.get("/campgrounds", {"limit": 2, "cursor": first["next"]}).json()

    assert [park["id"] for park in first["results"] + second["results"]] == expected_ids
    assert second["next"] is None


def test_summary_equals_the_documented_serializer(verified_client):
    campground = create_campground(types=["blm"], amenities={"wifi": True}, max_site_length_m=12.2)
    post_review(verified_client, campground, downMbps=12.5, carrier="att")
    campground.refresh_from_db()

    [summary] = verified_client.get("/campgrounds").json()["results"]

    assert parse_timestamps(summary) == parse_timestamps(CampgroundSerializer(campground).data)


def test_tablet_weeks_counts_whole_weeks_since_the_data_changed(client, campground):
    Campground.objects.update(data_changed_at=timezone.now() - timedelta(days=27))

    assert client.get("/campgrounds").json()["results"][0]["tabletWeeks"] == 3


@pytest.mark.parametrize("path", ["/campgrounds", "/campgrounds/changes"])
def test_list_needs_one_query_beside_authentication(client, django_assert_num_queries, path):
    for _ in range(5):
        create_campground()

    with django_assert_num_queries(2):
        client.get(path)


def test_saving_a_park_twice_keeps_it_once(client, campground):
    client.put(f"/saved-campgrounds/{campground.id}")
    client.put(f"/saved-campgrounds/{campground.id}")

    assert client.get("/saved-campgrounds").json() == {"campgroundIds": [str(campground.id)]}


def test_removing_a_saved_park_affects_only_its_user(client, campground):
    other_client = create_client(create_user())
    for saving_client in (client, other_client):
        saving_client.put(f"/saved-campgrounds/{campground.id}")

    client.delete(f"/saved-campgrounds/{campground.id}")

    assert client.get("/saved-campgrounds").json()["campgroundIds"] == []
    assert other_client.get("/saved-campgrounds").json()["campgroundIds"] == [str(campground.id)]
