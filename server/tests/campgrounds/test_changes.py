import random
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from campgrounds.facts import CampgroundFacts
from campgrounds.models import Campground
from campgrounds.services import apply_community_facts
from tests.campgrounds.factories import create_campground, post_review
from tests.factories import run_concurrently


class Replica:
    """The phone's side of the delta sync."""

    def __init__(self, client):
        self.client = client
        self.parks = {}
        self.query = {}

    def fetch_page(self, limit=2):
        page = self.client.get("/campgrounds/changes", {**self.query, "limit": limit}).json()
        self.parks.update({park["id"]: park for park in page["results"]})
        for park_id in page["deletedIds"]:
            self.parks.pop(park_id, None)
        if page["nextUpdatedSince"]:
            self.query = {"updatedSince": page["nextUpdatedSince"]}
        return page

    def synchronize(self):
        while self.fetch_page()["hasMore"]:
            pass
        return self.parks


def get_listed_ids():
    return {str(park.id) for park in Campground.objects.filter(is_listed=True)}


def test_first_sync_pages_through_the_whole_directory(client):
    for _ in range(5):
        create_campground()

    assert Replica(client).synchronize().keys() == get_listed_ids()


def test_sync_without_changes_returns_nothing_and_keeps_its_position(client, campground):
    replica = Replica(client)
    position = replica.fetch_page()["nextUpdatedSince"]

    page = replica.fetch_page()

    assert (page["results"], page["nextUpdatedSince"]) == ([], position)


def test_new_rating_reaches_a_synced_phone(verified_client, campground):
    replica = Replica(verified_client)
    replica.synchronize()

    post_review(verified_client, campground, overall=5)

    assert replica.synchronize()[str(campground.id)]["avgRating"] == 5


def test_closed_park_is_reported_as_deleted(client, campground):
    replica = Replica(client)
    replica.synchronize()

    apply_community_facts(campground.id, CampgroundFacts(is_closed=True))

    assert replica.synchronize() == {}


def test_interrupted_sync_gets_a_change_to_a_page_that_it_already_has(client):
    first, *_ = [create_campground() for _ in range(5)]
    replica = Replica(client)
    replica.fetch_page()

    apply_community_facts(first.id, CampgroundFacts(max_site_length_m=20))

    assert replica.synchronize().keys() == get_listed_ids()
    assert replica.parks[str(first.id)]["maxSiteLengthM"] == 20


def test_change_is_not_missed_when_the_clock_steps_back(client, campground):
    Campground.objects.update(updated_at=timezone.now() + timedelta(hours=1))
    replica = Replica(client)
    replica.synchronize()

    later_park = create_campground()

    assert str(later_park.id) in replica.synchronize()


@pytest.mark.django_db(transaction=True)
def test_no_change_is_missed_while_slow_transactions_overlap(client):
    def write_slowly(index):
        generator = random.Random(index)
        for _ in range(4):
            with transaction.atomic():
                create_campground()
                time.sleep(generator.uniform(0, 0.08))

    replica = Replica(client)
    with ThreadPoolExecutor(1) as executor:
        writers = executor.submit(run_concurrently, write_slowly, 4)
        while not writers.done():
            replica.fetch_page()
        writers.result()

    assert len(replica.synchronize()) == 16
