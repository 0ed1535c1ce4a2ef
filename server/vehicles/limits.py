"""Plausible RV dimensions as (minimum, maximum). The RV form and the API both enforce them."""

HEIGHT_RANGE_M = (1.5, 4.6)
LENGTH_RANGE_M = (2.4, 15.0)
WIDTH_RANGE_M = (1.4, 3.0)
WEIGHT_RANGE_KG = (200.0, 30_000.0)
TOW_LENGTH_RANGE_M = (1.5, 13.0)
TOW_WEIGHT_RANGE_KG = (50.0, 15_000.0)
MAX_ODOMETER_KM = 3_000_000
DEFAULT_WIDTH_M = 2.6
MAX_RVS_PER_USER = 20
