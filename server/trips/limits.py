"""Size limits of a trip. The clients mirror them in src/lib/trips/limits.ts."""

MAX_STOP_COUNT = 50
MAX_NAME_LENGTH = 80
MAX_LABEL_LENGTH = 120
MAX_NIGHTS = 365
MAX_GPX_SIZE_BYTES = 10 * 1024 * 1024
DAILY_LIMIT_RANGE_S = (30 * 60, 24 * 60 * 60)
DAILY_LIMIT_RANGE_M = (10_000, 3_000_000)
MAX_DETOUR_POINT_COUNT = 8
# Waypoints beside a route are skipped, so a file may have more of them than a trip has stops.
MAX_GPX_WAYPOINT_COUNT = 5000
