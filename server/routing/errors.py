from collections.abc import Sequence
from enum import StrEnum
from typing import Any

from core.errors import ApiError


class RouteErrorCode(StrEnum):
    NO_SAFE_ROUTE = "no_safe_route"
    NO_SAFE_EXIT = "no_safe_exit"
    OUTSIDE_COVERAGE = "outside_coverage"


DETAILS = {
    RouteErrorCode.NO_SAFE_ROUTE: "No RV-safe route found.",
    RouteErrorCode.NO_SAFE_EXIT: "The origin is on a closed road that has no safe exit.",
    RouteErrorCode.OUTSIDE_COVERAGE: "A stop is more than 2 km from every imported road.",
}


class RouteError(ApiError):
    """A 422. `stop_index` is the stop outside the road data, or the failing leg's destination."""

    def __init__(
        self,
        code: RouteErrorCode,
        stop_index: int,
        limiting_restrictions: Sequence[dict[str, Any]] = (),
    ) -> None:
        self.stop_index = stop_index
        self.limiting_restrictions = list(limiting_restrictions)
        extra = {"stopIndex": stop_index, "limitingRestrictions": self.limiting_restrictions}
        super().__init__(422, code.value, DETAILS[code], extra)

    def move_to_leg(self, leg_index: int) -> "RouteError":
        """Return this error of a single leg, with the indexes that it has in the whole route."""
        restrictions = [{**item, "legIndex": leg_index} for item in self.limiting_restrictions]
        return RouteError(RouteErrorCode(self.code), self.stop_index + leg_index, restrictions)


class RoutingUnavailableError(ApiError):
    """A 503: the search did not finish, so nothing is known about whether a route exists."""

    def __init__(self, detail: str) -> None:
        super().__init__(503, "routing_unavailable", detail)
