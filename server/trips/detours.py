from dataclasses import dataclass

from routing.legs import Stop
from routing.vehicle import Vehicle
from trips.leg_cache import get_trip_rv, resolve_legs
from trips.models import Trip


@dataclass(frozen=True)
class Detour:
    point_index: int
    arrival_distance_m: float
    arrival_duration_s: float
    added_distance_m: float
    added_duration_s: float


def compute_detours(
    trip: Trip, origin: Stop, destination: Stop, points: list[Stop]
) -> list[Detour]:
    """Measure a stop at each point between origin and destination. Omit unreachable points."""
    stop_pairs = [(origin, destination)]
    for point in points:
        stop_pairs += [(origin, point), (point, destination)]
    outcomes, _ = resolve_legs(trip, Vehicle.from_rv_profile(get_trip_rv(trip)), stop_pairs)
    direct, *legs = (outcome.leg for outcome in outcomes)
    if direct is None:
        return []
    return [
        Detour(
            point_index=index,
            arrival_distance_m=inbound["distanceM"],
            arrival_duration_s=inbound["durationS"],
            added_distance_m=inbound["distanceM"] + outbound["distanceM"] - direct["distanceM"],
            added_duration_s=inbound["durationS"] + outbound["durationS"] - direct["durationS"],
        )
        for index, (inbound, outbound) in enumerate(zip(legs[::2], legs[1::2], strict=True))
        if inbound and outbound
    ]
