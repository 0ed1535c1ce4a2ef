from enum import StrEnum

from regions.restrictions import RestrictionKind, VehicleClass
from regions.roads import Structure
from routing.route_enums import LaneDirection, ManeuverType, WarningKind
from routing.route_request import RoadType


def list_values(enum: type[StrEnum]) -> list[str]:
    return [member.value for member in enum]


ENUM_NAMES = {
    "LaneDirection": list_values(LaneDirection),
    "ManeuverType": list_values(ManeuverType),
    "OverrideKind": "routing.models.OverrideKind",
    "RestrictionKind": list_values(RestrictionKind),
    "RestrictionReportKind": "routing.models.RestrictionReportKind",
    "RestrictionReportState": "routing.models.RestrictionReportState",
    "RoadStructure": list_values(Structure),
    "RoadType": list_values(RoadType),
    "RouteErrorCode": ["no_safe_route", "no_safe_exit", "outside_coverage"],
    "RouteWarningKind": list_values(WarningKind),
    "VehicleClass": list_values(VehicleClass),
}
