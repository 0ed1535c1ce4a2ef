from routing.schema_enums import ENUM_NAMES as ROUTING_ENUM_NAMES

ENUM_NAMES = {"LegFailureCode": [*ROUTING_ENUM_NAMES["RouteErrorCode"], "leg_too_long"]}
