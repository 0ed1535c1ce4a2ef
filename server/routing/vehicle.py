"""The one comparison of a vehicle with a restriction."""

import math
from dataclasses import dataclass
from typing import Self

from regions.restrictions import CLOSING_KINDS, RestrictionKind, Rule, VehicleClass
from vehicles.limits import DEFAULT_WIDTH_M
from vehicles.models import TRAILER_TYPES, RvProfile

HEIGHT_MARGIN_MM = 100
PROPANE_KINDS = {RestrictionKind.PROPANE_TUNNEL, RestrictionKind.HAZMAT}


def round_half_up(value: float) -> int:
    return math.floor(value + 0.5)


@dataclass(frozen=True)
class Vehicle:
    """A whole combination. Each default is the value that closes the most roads."""

    height_m: float
    length_m: float
    weight_kg: float
    width_m: float = DEFAULT_WIDTH_M
    type: str | None = None
    towing: bool = True
    carries_propane: bool = True

    @classmethod
    def from_rv_profile(cls, rv: RvProfile) -> Self:
        return cls(
            height_m=rv.height_m,
            length_m=rv.combined_length_m,
            weight_kg=rv.combined_weight_kg,
            width_m=rv.width_m,
            type=rv.type,
            towing=rv.towing,
            carries_propane=rv.carries_propane,
        )

    @property
    def is_motorhome(self) -> bool:
        return self.type not in TRAILER_TYPES

    @property
    def has_trailer(self) -> bool:
        return self.type is None or self.type in TRAILER_TYPES or self.towing

    def get_required_limit(self, kind: RestrictionKind) -> int | None:
        """Return the lowest limit of `kind` that admits the vehicle, in mm or kg."""
        match kind:
            case RestrictionKind.HEIGHT:
                return round_half_up(self.height_m * 1000) + HEIGHT_MARGIN_MM
            case RestrictionKind.WIDTH:
                return round_half_up(self.width_m * 1000)
            case RestrictionKind.LENGTH:
                return round_half_up(self.length_m * 1000)
            case RestrictionKind.WEIGHT | RestrictionKind.TRUCK_WEIGHT:
                return round_half_up(self.weight_kg)
        return None

    def is_affected_by(self, rule: Rule) -> bool:
        """True if `rule` closes its road to the vehicle, or warns it."""
        if rule.applies_to is VehicleClass.MOTORHOME and not self.is_motorhome:
            return False
        if rule.applies_to is VehicleClass.TRAILER and not self.has_trailer:
            return False
        if rule.kind in PROPANE_KINDS:
            return self.carries_propane
        required_limit = self.get_required_limit(rule.kind)
        return required_limit is None or rule.limit is None or rule.limit < required_limit

    def violates(self, rule: Rule) -> bool:
        return rule.kind in CLOSING_KINDS and self.is_affected_by(rule)

    def violates_only_margin(self, rule: Rule) -> bool:
        """True if the vehicle fits under a clearance, but with less than the margin to spare."""
        if rule.kind is not RestrictionKind.HEIGHT or rule.limit is None:
            return False
        return self.violates(rule) and rule.limit >= round_half_up(self.height_m * 1000)
