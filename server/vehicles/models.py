import uuid

from django.core.validators import BaseValidator, MaxValueValidator, MinValueValidator
from django.db import models

from accounts.models import User
from vehicles import limits


class RvType(models.TextChoices):
    CLASS_A = "classA"
    CLASS_B = "classB"
    CLASS_C = "classC"
    FIFTH_WHEEL = "fifthWheel"
    TRAVEL_TRAILER = "travelTrailer"


TRAILER_TYPES = frozenset({RvType.FIFTH_WHEEL, RvType.TRAVEL_TRAILER})


def build_range_validators(value_range: tuple[float, float]) -> list[BaseValidator]:
    return [MinValueValidator(value_range[0]), MaxValueValidator(value_range[1])]


class RvProfile(models.Model):
    """An RV's own figures. `tow_*` describe the vehicle that it tows, or that tows it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="rvs")
    name = models.CharField(max_length=40)
    type = models.CharField(max_length=16, choices=RvType)
    height_m = models.FloatField(validators=build_range_validators(limits.HEIGHT_RANGE_M))
    length_m = models.FloatField(validators=build_range_validators(limits.LENGTH_RANGE_M))
    width_m = models.FloatField(
        default=limits.DEFAULT_WIDTH_M, validators=build_range_validators(limits.WIDTH_RANGE_M)
    )
    weight_kg = models.FloatField(validators=build_range_validators(limits.WEIGHT_RANGE_KG))
    towing = models.BooleanField(default=False)
    tow_length_m = models.FloatField(
        null=True, validators=build_range_validators(limits.TOW_LENGTH_RANGE_M)
    )
    tow_weight_kg = models.FloatField(
        null=True, validators=build_range_validators(limits.TOW_WEIGHT_RANGE_KG)
    )
    carries_propane = models.BooleanField(default=True)
    odometer_km = models.FloatField(
        null=True, validators=build_range_validators((0, limits.MAX_ODOMETER_KM))
    )
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.name

    @property
    def combined_length_m(self) -> float:
        return self.length_m + (self.tow_length_m or 0)

    @property
    def combined_weight_kg(self) -> float:
        return self.weight_kg + (self.tow_weight_kg or 0)
