"""Who may call each operation. `{name}` stands for the id of the owner's record of that kind."""

from dataclasses import dataclass

from tests.api.records import RV, build_trip


@dataclass(frozen=True)
class Rule:
    method: str
    url: str
    audience: str = "signedIn"
    # Whether the record is hidden from everyone but its owner.
    is_private: bool = False
    body: dict | None = None
    has_photo: bool = False


def build_rules(audience, operations, is_private=False):
    return [Rule(*operation.split(), audience, is_private) for operation in operations]


RULES = [
    *build_rules(
        "public",
        [
            "post /auth/code",
            "post /auth/refresh",
            "post /auth/sign-out",
            "post /auth/verify",
            "get /photos/{photo}",
            "get /photos/{photo}/thumbnail",
            "get /tiles/0/0/0",
        ],
    ),
    *build_rules(
        "signedIn",
        [
            "get /articles",
            "get /articles/{article}",
            "post /billing/receipts",
            "get /campgrounds",
            "get /campgrounds/changes",
            "get /campgrounds/{campground}",
            "get /campgrounds/{campground}/reviews",
            "get /campgrounds/{campground}/tips",
            "post /flags",
            "get /maintenance-tasks",
            "post /maintenance-tasks",
            "get /me",
            "patch /me",
            "delete /me",
            "get /places",
            "get /restriction-reports",
            "post /restriction-reports",
            "get /restrictions",
            "post /routes",
            "get /rvs",
            "post /rvs",
            "get /saved-campgrounds",
            "put /saved-campgrounds/{campground}",
            "delete /saved-campgrounds/{campground}",
            "get /service-logs",
            "post /service-logs",
            "get /tickets",
            "post /tickets",
            "get /traffic",
            "post /traffic",
            "put /traffic/{alert}/vote",
            "get /trips",
            "get /verification-requests",
            "post /verification-requests",
        ],
    ),
    *build_rules(
        "signedIn",
        [
            "delete /traffic/{alert}/report",
            "patch /maintenance-tasks/{task}",
            "patch /restriction-reports/{report}",
            "get /routes/{route}",
            "get /rvs/{rv}",
            "patch /rvs/{rv}",
            "delete /rvs/{rv}",
            "post /rvs/{rv}/activate",
            "get /trips/{trip}",
            "delete /trips/{trip}",
            "get /trips/{trip}/gpx",
            "post /trips/{trip}/route",
        ],
        is_private=True,
    ),
    # Queued deletions answer 204 for any id, and delete only the caller's own record.
    *build_rules("signedIn", ["delete /maintenance-tasks/{task}", "delete /service-logs/{log}"]),
    Rule("put", "/rvs/{rv}", is_private=True, body=RV),
    *build_rules(
        "verified", ["post /corrections", "post /reviews", "post /suggestions", "post /tips"]
    ),
    Rule("post", "/reviews/{review}/photos", "verified", is_private=True, has_photo=True),
    Rule("post", "/trips/import", "pro"),
    Rule("put", "/trips/{trip}", "pro", is_private=True, body=build_trip(1)),
    Rule("post", "/packs", "pro", is_private=True, body={"tripId": "{trip}"}),
    *build_rules(
        "pro",
        [
            "get /packs/estimate?tripId={trip}",
            "get /packs/{pack}",
            "get /packs/{pack}/file",
            "post /trips/{trip}/detours",
        ],
        is_private=True,
    ),
    *build_rules(
        "moderator",
        [
            "get /moderation/cases",
            "post /moderation/cases/{case}/decision",
            "get /moderation/closed-parks",
            "post /moderation/closed-parks/{campground}/reopen",
            "get /moderation/counts",
            "get /moderation/restriction-overrides",
            "post /moderation/restriction-overrides",
            "delete /moderation/restriction-overrides/{override}",
            "get /moderation/restriction-reports",
            "post /moderation/restriction-reports/{report}/accept",
            "post /moderation/restriction-reports/{report}/dismiss",
            "get /moderation/suggestions",
            "post /moderation/suggestions/{suggestion}/decision",
            "get /moderation/tickets",
            "post /moderation/tickets/{ticket}/close",
            "post /moderation/tickets/{ticket}/reply",
            "get /moderation/traffic-alerts",
            "get /moderation/verifications",
            "post /moderation/verifications/{verification}/decision",
        ],
    ),
]
