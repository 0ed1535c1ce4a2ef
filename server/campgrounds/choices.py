from django.db import models


class ParkType(models.TextChoices):
    NATIONAL_PARK = "nationalPark"
    KOA = "koa"
    BLM = "blm"
    FOREST_SERVICE = "forestService"
    CORPS_OF_ENGINEERS = "corpsOfEngineers"
    STATE = "state"
    COUNTY = "county"
    PRIVATE = "private"


class Discount(models.TextChoices):
    GOOD_SAM = "goodSam"
    PASSPORT_AMERICA = "passportAmerica"
    AAA = "aaa"
    ESCAPEES = "escapees"
    MILITARY = "military"


class Amenity(models.TextChoices):
    ELECTRIC = "electric"
    AMP_30 = "amp30"
    AMP_50 = "amp50"
    WATER = "water"
    SEWER = "sewer"
    DUMP_STATION = "dumpStation"
    DRINKING_WATER = "drinkingWater"
    TOILETS = "toilets"
    SHOWERS = "showers"
    LAUNDRY = "laundry"
    WIFI = "wifi"
    PULL_THROUGH = "pullThrough"
    PETS_ALLOWED = "petsAllowed"
    POOL = "pool"
    STORE = "store"


class SourceName(models.TextChoices):
    """Declared in order of precedence: the first source that states a fact wins."""

    COMMUNITY = "community"
    NPS = "nps"
    OSM = "osm"
    RIDB = "ridb"
