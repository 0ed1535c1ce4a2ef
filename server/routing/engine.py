"""Calls to Valhalla. Nothing that it returns has been verified."""

import logging
import os
import queue
import tempfile
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import orjson
from django.db import connection
from valhalla import Actor

from regions.engine_tags import (
    MINIMUM_ENGINE_LIMIT,
    MOTORHOME_BAN_AXLE_LOAD_T,
    TRAILER_BAN_AXLE_COUNT,
)
from regions.geometry import Coordinate
from regions.restrictions import DIMENSION_KINDS
from regions.valhalla_tiles import TILE_DIRECTORY_NAME, build_valhalla_config
from routing.errors import RoutingUnavailableError
from routing.route_request import Exclusion
from routing.vehicle import Vehicle

logger = logging.getLogger(__name__)

type Json = dict[str, Any]

POOL_SIZE = os.cpu_count() or 1
POOL_TIMEOUT_S = 10
# Valhalla's codes for unconnected regions, no edge near a location, and no path.
NO_PATH_ERROR_CODES = {170, 171, 442}
TRUCK_BAN_PENALTY_S = 600
# Valhalla rounds limits to centimetres and 10 kg, and then truncates them through floats.
# Figures are lowered by two such steps, and the verifier decides the exact fits.
LENIENCY = 0.02
# How much costlier than the best path a search still looks. Valhalla's 420 allows for a heuristic
# that overestimates, which `top_speed` rules out here.
SEARCH_EXTENSION_S = 120

BASE_COSTING = {
    "hgv_no_access_penalty": TRUCK_BAN_PENALTY_S,
    # Doubles the cost of unpaved roads: see `PAVED_TAGS`.
    "use_truck_route": 0.5,
    # Only scales the A* heuristic, because the tiles cap speeds. A lower value overestimates
    # rural roads, whose cost factor is 0.72, and yields worse paths.
    "top_speed": 145,
}
CAR_COSTING = {
    **BASE_COSTING,
    **dict.fromkeys(map(str, DIMENSION_KINDS), MINIMUM_ENGINE_LIMIT / 2),
    "axle_load": MOTORHOME_BAN_AXLE_LOAD_T / 2,
    "axle_count": TRAILER_BAN_AXLE_COUNT,
}


def build_vehicle_costing(vehicle: Vehicle) -> Json:
    costing: Json = {**CAR_COSTING, "hazmat": vehicle.carries_propane}
    for kind in DIMENSION_KINDS:
        costing[kind.value] = (vehicle.get_required_limit(kind) or 0) / 1000 - LENIENCY
    if vehicle.is_motorhome:
        costing["axle_load"] = MOTORHOME_BAN_AXLE_LOAD_T * 2
    if vehicle.has_trailer:
        costing["axle_count"] = TRAILER_BAN_AXLE_COUNT + 1
    return costing


class Engine:
    """One Valhalla actor, which is not thread-safe."""

    def __init__(self, region_directory: Path) -> None:
        with tempfile.NamedTemporaryFile(suffix=".json") as config_file:
            config = build_valhalla_config(region_directory / TILE_DIRECTORY_NAME)
            config["thor"]["bidirectional_astar"]["threshold_delta"] = SEARCH_EXTENSION_S
            config_file.write(orjson.dumps(config))
            config_file.flush()
            self.actor = Actor(Path(config_file.name))

    def find_leg(
        self, origin: Json, destination: Json, costing: Json, exclusions: Sequence[Exclusion] = ()
    ) -> Json | None:
        """Return Valhalla's leg between two of its locations, or None if there is no path."""
        request = {
            "locations": [origin, destination],
            "exclude_locations": [build_exclusion_location(item) for item in exclusions],
            "turn_lanes": True,
            "costing": "truck",
            "costing_options": {"truck": costing},
        }
        try:
            response = self.actor.route(orjson.dumps(request).decode())
        except RuntimeError as error:
            if getattr(error, "code", None) in NO_PATH_ERROR_CODES:
                return None
            raise
        leg: Json = orjson.loads(response)["trip"]["legs"][0]
        return leg


def build_location(coordinate: Coordinate, heading_deg: float | None = None) -> Json:
    # The default tolerance of 5 m can move a driver to the far side of a low bridge.
    location = {"lon": coordinate[0], "lat": coordinate[1], "node_snap_tolerance": 1}
    return location if heading_deg is None else {**location, "heading": round(heading_deg) % 360}


def build_exclusion_location(exclusion: Exclusion) -> Json:
    return {
        **build_location(exclusion.coordinate, exclusion.heading_deg),
        "heading_tolerance": 89,
        "radius": exclusion.radius_m,
        # The defaults would also close a nearby junction, or a better connected road.
        "node_snap_tolerance": 0,
        "minimum_reachability": 0,
        "search_cutoff": 100,
    }


class EnginePool:
    """At most `size` engines, created on demand. The last one used has the warmest cache."""

    def __init__(self, region_directory: Path, size: int = POOL_SIZE) -> None:
        self.region_directory = region_directory
        self.idle_engines: queue.LifoQueue[Engine | None] = queue.LifoQueue()
        for _ in range(size):
            self.idle_engines.put(None)

    @contextmanager
    def acquire_engine(self) -> Iterator[Engine]:
        """Lend an engine. A failure to search or to verify leaves the block as a 503."""
        if self.idle_engines.empty() and not connection.in_atomic_block:
            # Requests that wait here must not drain the database pool.
            connection.close()
        try:
            engine = self.idle_engines.get(timeout=POOL_TIMEOUT_S)
        except queue.Empty as error:
            raise RoutingUnavailableError("Every routing engine is busy.") from error
        try:
            engine = engine or Engine(self.region_directory)
            yield engine
        except (RuntimeError, OSError) as error:
            logger.exception("The routing engine failed")
            raise RoutingUnavailableError("The routing engine failed.") from error
        finally:
            self.idle_engines.put(engine)
