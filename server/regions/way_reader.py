"""Reads an extract's car ways in a second process. That takes as long as importing them."""

from collections.abc import Iterator
from contextlib import contextmanager
from itertools import batched, groupby
from multiprocessing import get_context
from multiprocessing.connection import Connection
from pathlib import Path
from typing import NamedTuple

import osmium

from core.osm_tags import read_tags
from regions.errors import RegionImportError
from regions.geometry import Coordinate
from regions.road_tags import get_drivable_directions
from regions.roads import Tags

# A batch fits the pipe's buffer, so neither process waits for the other.
BATCH_SIZE = 50

type NodeRun = list[tuple[int, Coordinate]]


class CarWay(NamedTuple):
    id: int
    tags: Tags
    runs: list[NodeRun]
    is_complete: bool


@contextmanager
def open_way_reader(extract_path: Path) -> Iterator[Iterator[CarWay]]:
    context = get_context("spawn")
    receiver, sender = context.Pipe()
    process = context.Process(target=send_ways, args=(extract_path, sender))
    with sender:
        process.start()
    try:
        yield receive_ways(extract_path, receiver)
    finally:
        process.terminate()
        process.join()
        receiver.close()


def send_ways(extract_path: Path, sender: Connection) -> None:
    """Send batches of ways, and then an empty one."""
    for batch in batched(read_car_ways(extract_path), BATCH_SIZE):
        sender.send(batch)
    sender.send(())


def receive_ways(extract_path: Path, receiver: Connection) -> Iterator[CarWay]:
    try:
        while batch := receiver.recv():
            yield from batch
    except EOFError as error:
        raise RegionImportError(f"The process that reads {extract_path.name} failed.") from error


def read_car_ways(extract_path: Path) -> Iterator[CarWay]:
    ways = (
        osmium.FileProcessor(extract_path, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
        .with_filter(osmium.filter.KeyFilter("highway", "route"))
    )
    for way in ways:
        assert isinstance(way, osmium.osm.Way)
        tags = read_tags(way)
        if any(get_drivable_directions(tags)):
            yield CarWay(way.id, tags, *read_node_runs(way))


def read_node_runs(way: osmium.osm.Way) -> tuple[list[NodeRun], bool]:
    """Return the way's runs of present nodes, longest first, and whether none is missing.

    Joining the runs would invent a straight road across each gap.
    """
    nodes: list[tuple[int, Coordinate] | None] = []
    for node in way.nodes:
        location = node.location
        nodes.append((node.ref, (location.lon, location.lat)) if location.valid() else None)
    runs = [list(filter(None, group)) for _, group in groupby(nodes, key=bool)]
    lines = [run for run in runs if any(node[1] != run[0][1] for node in run)]
    return sorted(lines, key=len, reverse=True), all(nodes)
