"""Roads as tagged lines. Junction nodes are derived from the geometry when the ways are written."""

from dataclasses import dataclass

import shapely
from shapely import LineString, MultiLineString, Point, STRtree
from shapely.ops import substring

from dev.demo_region.osm_document import OsmDocument, Tags

JUNCTION_TOLERANCE_M = 1.5
SNAP_DISTANCE_M = 400
BRIDGE_TAGS = {"bridge": "yes", "layer": "1"}


@dataclass(eq=False)
class Road:
    line: LineString
    tags: Tags

    @property
    def endpoints(self) -> list[Point]:
        return [Point(self.line.coords[0]), Point(self.line.coords[-1])]

    @property
    def is_at_grade(self) -> bool:
        """Whether a road that crosses this one forms a junction with it."""
        return not (self.tags["highway"].startswith("motorway") or "layer" in self.tags)


def find_crossings(first: LineString, second: LineString) -> list[Point]:
    return [Point(position) for position in shapely.get_coordinates(first.intersection(second))]


class RoadNetwork:
    def __init__(self) -> None:
        self.roads: list[Road] = []
        self.tagged_junctions: list[tuple[Point, Tags]] = []

    def add_road(self, line: LineString, tags: Tags) -> Road:
        self.roads.append(Road(line, tags))
        return self.roads[-1]

    def find_nearest_road(self, point: Point, name: str | None = None) -> Road:
        candidates = [road for road in self.roads if name in (None, road.tags.get("name"))]
        return min(candidates, key=lambda road: road.line.distance(point))

    def snap_point(self, point: Point) -> Point:
        """Move `point` onto a road within `SNAP_DISTANCE_M`, if there is one."""
        line = self.find_nearest_road(point).line
        if line.distance(point) > SNAP_DISTANCE_M:
            return point
        return line.interpolate(line.project(point))

    def tag_section(self, road: Road, center: Point, length_m: float, tags: Tags) -> Road:
        """Split `road`, and add `tags` to the `length_m` around `center`. Returns that section."""
        center_m = road.line.project(center)
        start_m = max(center_m - length_m / 2, 0)
        end_m = min(center_m + length_m / 2, road.line.length)
        self.roads.remove(road)
        for outer_start_m, outer_end_m in ((0, start_m), (end_m, road.line.length)):
            if outer_end_m > outer_start_m:
                outer_line = substring(road.line, outer_start_m, outer_end_m)
                self.add_road(LineString(outer_line.coords), road.tags)
        section_line = substring(road.line, start_m, end_m)
        return self.add_road(LineString(section_line.coords), road.tags | tags)

    def add_bridges(self, obstacle: LineString, length_m: float) -> None:
        """Carry every road that crosses `obstacle` over it."""
        lines = MultiLineString([road.line for road in self.roads if "layer" not in road.tags])
        for position in shapely.get_coordinates(lines.intersection(obstacle)):
            crossing = Point(position)
            self.tag_section(self.find_nearest_road(crossing), crossing, length_m, BRIDGE_TAGS)

    def add_roundabout(self, center: Point, radius_m: float, tags: Tags) -> None:
        island = center.buffer(radius_m, quad_segs=6)
        for road in [road for road in self.roads if road.line.intersects(island)]:
            self.roads.remove(road)
            for approach in shapely.get_parts(road.line.difference(island)):
                self.add_road(approach, road.tags)
        counterclockwise_ring = shapely.orient_polygons(island).boundary
        self.add_road(LineString(counterclockwise_ring.coords), tags | {"junction": "roundabout"})

    def write_ways(self, document: OsmDocument) -> None:
        junctions = self._find_junctions()
        tree = STRtree(junctions)
        for road in self.roads:
            indexes = tree.query(road.line, predicate="dwithin", distance=JUNCTION_TOLERANCE_M)
            touching = [junctions[index] for index in indexes]
            document.add_way(self._merge_vertices(road, touching), road.tags)
        for point, tags in self.tagged_junctions:
            document.add_node(junctions[tree.nearest(point)], tags)

    def _find_junctions(self) -> list[Point]:
        """Return every road end and at-grade crossing, with coincident points merged."""
        candidates = [point for road in self.roads for point in road.endpoints]
        lines = [road.line for road in self.roads if road.is_at_grade]
        for first_index, second_index in STRtree(lines).query(lines, predicate="intersects").T:
            if first_index < second_index:
                candidates += find_crossings(lines[first_index], lines[second_index])
        pairs = STRtree(candidates).query(
            candidates, predicate="dwithin", distance=JUNCTION_TOLERANCE_M
        )
        duplicate_indexes = {later for earlier, later in pairs.T if earlier < later}
        return [point for index, point in enumerate(candidates) if index not in duplicate_indexes]

    @staticmethod
    def _merge_vertices(road: Road, junctions: list[Point]) -> list[Point]:
        shape_points = [
            point
            for point in map(Point, road.line.coords)
            if all(point.distance(junction) > JUNCTION_TOLERANCE_M for junction in junctions)
        ]
        vertices = sorted([*shape_points, *junctions], key=road.line.project)
        return [*vertices, vertices[0]] if road.line.is_closed else vertices
