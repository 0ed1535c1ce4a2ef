import hashlib

import orjson

from trips.models import Trip


def compute_cache_key(*values: object) -> str:
    """Hash JSON values and dataclasses."""
    return hashlib.sha256(orjson.dumps(values, option=orjson.OPT_SORT_KEYS)).hexdigest()


def compute_stops_key(trip: Trip) -> str:
    return compute_cache_key(trip.rv_id, [(stop["lat"], stop["lng"]) for stop in trip.stops])
