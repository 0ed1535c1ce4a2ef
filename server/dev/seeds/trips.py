"""Two trips in the demo region for the Pro demo account."""

import json
import uuid
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from campgrounds.models import Campground
from dev.demo_accounts import get_demo_user
from dev.region import uses_demo_region
from trips.models import Trip, TripStop
from trips.route_planning import plan_trip_route

LOCATIONS = json.loads((settings.BASE_DIRECTORY.parent / "dev" / "demo-locations.json").read_text())


def build_stop(location_key: str, nights: int = 0) -> TripStop:
    location = LOCATIONS[location_key]
    campground = Campground.objects.filter(name=location["label"]).first()
    return TripStop(
        id=str(uuid.uuid4()),
        label=location["label"],
        lat=location["lat"],
        lng=location["lng"],
        campgroundId=str(campground.id) if campground else None,
        nights=nights,
    )


def seed() -> None:
    if not uses_demo_region():
        return
    user = get_demo_user("pro")
    weekend = Trip.objects.create(
        user=user,
        name="Weekend at Cottonwood Creek",
        stops=[build_stop("juniperFlats"), build_stop("parkPastLowBridge", nights=2)],
    )
    loop = Trip.objects.create(
        user=user,
        name="Sapphire Lake and Ophir Pass",
        start_date=timezone.localdate() + timedelta(days=12),
        daily_limit_s=2 * 60 * 60,
        stops=[
            build_stop("juniperFlats"),
            build_stop("parkPastLowBridge", nights=1),
            build_stop("lakesidePark", nights=2),
            build_stop("silverFord"),
            build_stop("parkOnPass", nights=1),
        ],
    )
    for trip in (weekend, loop):
        plan_trip_route(trip)
