ENUM_NAMES = {
    "TrafficKind": "traffic.models.TrafficKind",
    "TrafficSource": "traffic.models.TrafficSource",
}
