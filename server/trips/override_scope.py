"""Decides which restriction overrides can matter to a stored leg, or to the pack around it."""

from collections.abc import Sequence
from functools import lru_cache

import shapely

from regions.geometry import compute_bbox, decode_polyline
from routing.legs import Leg
from routing.models import RestrictionOverride
from routing.road_network import load_shipped_overrides
from routing.services import get_routing_revision
from trips.cache_keys import compute_cache_key

# A pack's corridor reaches 20 km from the leg, and its road tiles up to 8 km beyond that.
OVERRIDE_REACH_M = 30_000


class OverrideIndex:
    def __init__(self, overrides: Sequence[RestrictionOverride]) -> None:
        self._keys = [
            compute_cache_key(
                item.kind,
                item.limit_m,
                item.limit_kg,
                item.lat,
                item.lng,
                item.road_name,
                item.radius_m,
            )
            for item in overrides
        ]
        self._reaches = shapely.STRtree(
            [
                shapely.box(*compute_bbox([(item.lng, item.lat)], item.radius_m + OVERRIDE_REACH_M))
                for item in overrides
            ]
        )
        self._global_key = compute_cache_key(sorted(self._keys))

    def compute_overrides_key(self, leg: Leg | None) -> str:
        """Hash the overrides near `leg` and the car's path. Any override may decide a failure."""
        if leg is None:
            return self._global_key
        polylines = [leg["polyline"], *(route["polyline"] for route in leg["carRoutes"])]
        lines = [shapely.linestrings(decode_polyline(polyline)) for polyline in polylines]
        _, indexes = self._reaches.query(lines, predicate="intersects")
        return compute_cache_key(sorted({self._keys[index] for index in indexes}))


def load_override_index() -> OverrideIndex:
    return _build_override_index(get_routing_revision())


@lru_cache(maxsize=2)
def _build_override_index(routing_revision: str) -> OverrideIndex:
    """`routing_revision` is only the cache key."""
    return OverrideIndex([*load_shipped_overrides(), *RestrictionOverride.objects.all()])
