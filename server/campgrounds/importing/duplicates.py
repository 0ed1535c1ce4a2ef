"""Joins stored parks that earlier imports, or the order of the files, left as two entries."""

from collections import defaultdict
from uuid import UUID

from django.conf import settings
from django.db.models import ManyToOneRel
from django.utils.module_loading import import_string

from campgrounds.choices import SourceName
from campgrounds.facts import CampgroundFacts
from campgrounds.importing.matching import MatchKey, ParkIndex, build_match_key
from campgrounds.models import Campground, SourceRecord


def load_match_keys() -> dict[UUID, list[MatchKey]]:
    """Return the keys of each campground's records. A correction has no position, so no key."""
    keys = defaultdict(list)
    records = SourceRecord.objects.order_by("id").values_list("campground_id", "source", "facts")
    for campground_id, source, facts in records.iterator():
        if facts["lat"] is not None:
            keys[campground_id].append(build_match_key(source, CampgroundFacts(**facts)))
    return keys


def join_duplicates(keys_by_campground: dict[UUID, list[MatchKey]]) -> list[tuple[UUID, UUID]]:
    """Join each OSM-only park with the other source's park that it matches.

    The park with user data keeps its id, and two such parks stay separate. Return the
    (emptied, kept) id pairs, which the caller must rebuild.
    """
    # A moderator may have closed one entry because it was a duplicate.
    unlisted_ids = set(Campground.objects.filter(is_listed=False).values_list("id", flat=True))
    index = ParkIndex()
    osm_parks = {}
    for campground_id, keys in keys_by_campground.items():
        if campground_id in unlisted_ids:
            continue
        if all(key.source == SourceName.OSM for key in keys):
            osm_parks[campground_id] = keys
        else:
            for key in keys:
                if key.source != SourceName.OSM:
                    index.add_record(key, campground_id)

    kept_ids: dict[UUID, UUID] = {}
    for osm_id, keys in osm_parks.items():
        match_id = next(filter(None, map(index.find_campground, keys)), None)
        if match_id is None:
            continue
        match_id = kept_ids.get(match_id, match_id)
        if not _has_user_data(osm_id):
            emptied_id, kept_id = osm_id, match_id
        elif not _has_user_data(match_id):
            emptied_id, kept_id = match_id, osm_id
        else:
            continue
        SourceRecord.objects.filter(campground_id=emptied_id).update(campground_id=kept_id)
        kept_ids[emptied_id] = kept_id
    return list(kept_ids.items())


def _has_user_data(campground_id: UUID) -> bool:
    """True when anything but an imported record refers to the park: a review, a trip, a save."""
    references = [
        SourceRecord.objects.filter(campground_id=campground_id, source=SourceName.COMMUNITY),
        *(import_string(path)(campground_id) for path in settings.CAMPGROUND_REFERENCE_SELECTORS),
        *(
            field.field.model._base_manager.filter(**{field.field.name: campground_id})
            for field in Campground._meta.get_fields(include_hidden=True)
            if isinstance(field, ManyToOneRel) and field.related_model is not SourceRecord
        ),
    ]
    return any(rows.exists() for rows in references)
