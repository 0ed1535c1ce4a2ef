import json
from typing import Any

from django.core.management import BaseCommand

from core.region_directory import get_region_directory
from regions.road_store import RoadStore


class Command(BaseCommand):
    help = "Print a position on a main road near the region's middle, for the GPS simulator."

    def handle(self, *args: Any, **options: Any) -> None:
        roads = list(RoadStore(get_region_directory()).iterate_roads())
        main_roads = [road for road in roads if road.tags.get("highway") == "primary"]
        positions = sorted(road.coordinates[0] for road in main_roads or roads)
        lng, lat = positions[len(positions) // 2]
        self.stdout.write(json.dumps({"lat": lat, "lng": lng}))
