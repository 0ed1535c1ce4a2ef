from xml.etree.ElementTree import Element

from gpxpy.gpx import GPX, GPXRoute, GPXRoutePoint, GPXWaypoint

from trips.models import Trip

EXTENSION_NAMESPACE = "urn:rigway:gpx:1"
NIGHTS_TAG = f"{{{EXTENSION_NAMESPACE}}}nights"


def write_gpx_trip(trip: Trip) -> str:
    """Write the stops as GPX 1.1, both as waypoints and as one route."""
    gpx = GPX()
    gpx.creator = "Rigway"
    gpx.name = trip.name
    gpx.nsmap["rigway"] = EXTENSION_NAMESPACE
    route = GPXRoute(name=trip.name)
    for stop in trip.stops:
        gpx.waypoints.append(GPXWaypoint(stop["lat"], stop["lng"], name=stop["label"]))
        point = GPXRoutePoint(stop["lat"], stop["lng"], name=stop["label"])
        if stop["nights"]:
            nights = Element(NIGHTS_TAG)
            nights.text = str(stop["nights"])
            point.extensions.append(nights)
        route.points.append(point)
    gpx.routes.append(route)
    return gpx.to_xml(version="1.1")
