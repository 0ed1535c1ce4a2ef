"""Parses an uploaded GPX file, without the track points that can never become stops."""

from io import BytesIO
from xml.etree import ElementTree

import gpxpy
from defusedxml import DefusedXmlException
from defusedxml.ElementTree import iterparse
from gpxpy.gpx import GPX, GPXException

from core.errors import ApiError
from trips.limits import MAX_GPX_SIZE_BYTES, MAX_GPX_WAYPOINT_COUNT


def parse_gpx(content: bytes) -> GPX:
    if len(content) > MAX_GPX_SIZE_BYTES:
        raise ApiError(413, "gpx_too_large", f"The file exceeds {MAX_GPX_SIZE_BYTES} bytes.")
    try:
        root = _read_pruned_tree(content)
    except DefusedXmlException as error:
        raise ApiError(400, "gpx_has_entities", "The file declares XML entities.") from error
    except (ElementTree.ParseError, LookupError, ValueError) as error:
        raise ApiError(400, "gpx_invalid", f"The file is not readable XML: {error}.") from error

    namespace, separator, root_name = root.tag.rpartition("}")
    if root_name != "gpx":
        raise ApiError(400, "gpx_invalid", f"The root element is <{root_name}>, not <gpx>.")
    # gpxpy assumes UTF-8 and unprefixed tags, so it gets the decoded tree without the namespace.
    for element in root.iter():
        element.tag = element.tag.removeprefix(namespace + separator)
    try:
        return gpxpy.parse(ElementTree.tostring(root, encoding="unicode"))
    except (GPXException, ValueError, RecursionError) as error:
        raise ApiError(400, "gpx_invalid", f"The file is not valid GPX: {error}.") from error


def _read_pruned_tree(content: bytes) -> ElementTree.Element:
    """gpxpy takes seconds for a recorded track or a long list of waypoints."""
    waypoint_count = 0
    element: ElementTree.Element
    for _, element in iterparse(BytesIO(content)):
        name = element.tag.rpartition("}")[2]
        if name == "trkseg":
            _prune_segment(element)
        elif name == "wpt":
            waypoint_count += 1
            if waypoint_count > MAX_GPX_WAYPOINT_COUNT:
                detail = f"The file has over {MAX_GPX_WAYPOINT_COUNT} waypoints."
                raise ApiError(400, "gpx_too_many_stops", detail)
    # The root is the last element to end.
    return element


def _prune_segment(segment: ElementTree.Element) -> None:
    """Keep the two ends and the named points."""
    points = segment.findall("{*}trkpt")
    ends = points[:1] + points[-1:]
    segment[:] = [point for point in points if point in ends or point.find("{*}name") is not None]
