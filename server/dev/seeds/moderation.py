"""One item for each of the moderation screen's queues, in the demo region."""

from uuid import uuid4

from accounts.models import User
from campgrounds.models import Campground
from dev.demo_accounts import get_demo_user
from dev.region import uses_demo_region
from moderation.flags import create_flag
from moderation.submissions import request_verification, suggest_correction
from reviews.services import create_tip
from support.services import create_ticket


def seed() -> None:
    if not uses_demo_region():
        return
    sender = User.objects.create(email="glenn@example.com", display_name="Glenn W.", verified=True)
    applicant = User.objects.create(email="rosa@example.com", display_name="Rosa M.")
    campground = Campground.objects.get(name="Wagon Wheel RV Park")

    text = "Cheap RV lots for sale near here! Message me today, these will not last."
    tip = create_tip(
        sender, {"id": uuid4(), "campground_id": campground.id, "category": "other", "text": text}
    )
    create_flag(
        get_demo_user("moderator"),
        {"id": uuid4(), "target_type": "tip", "target_id": tip.id, "reason": "Spam or advertising"},
    )

    message = "Full-timers since 2021 in a 34-foot fifth wheel. We winter in Arizona."
    request_verification(applicant, {"id": uuid4(), "message": message})

    correction = {
        "id": uuid4(),
        "campground_id": campground.id,
        "amenities": [*(name for name in campground.amenities if name != "laundry"), "store"],
        "max_site_length_m": 18.288,
        "note": "They added a row of long pull-throughs, and the laundry is now a small store.",
    }
    suggest_correction(sender, correction)

    message = "We sold the trailer and bought a motorhome. Will our saved trips use the new height?"
    create_ticket(sender, {"id": uuid4(), "subject": "Changing RVs", "message": message})
