"""Verification requests, suggested parks and corrections."""

from collections.abc import Collection
from dataclasses import asdict
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from accounts.models import User
from campgrounds.facts import CampgroundFacts
from campgrounds.models import Campground
from campgrounds.selectors import get_listed_campground
from campgrounds.services import apply_community_facts, lock_directory
from core.errors import ApiError
from core.idempotency import create_once
from core.rate_limits import RateLimit, enforce_rate_limit
from live.events import get_user_topic, publish_event
from moderation.models import (
    Submission,
    SubmissionDecision,
    SubmissionState,
    Suggestion,
    VerificationRequest,
)

SUGGESTIONS_PER_USER = RateLimit("suggestions_per_user", 30, timedelta(hours=1))


def request_verification(user: User, values: dict[str, Any]) -> VerificationRequest:
    """Create a request, or return the one that `user` already has pending."""
    requests = VerificationRequest.objects.filter(user=user)

    def insert_request() -> VerificationRequest:
        locked_user = User.objects.select_for_update().get(id=user.id)
        if locked_user.verified:
            raise ApiError(409, "already_verified", "The user is already verified.")
        locked_user.verification_requested = True
        locked_user.save(update_fields=["verification_requested"])
        pending = SubmissionState.PENDING
        return requests.get_or_create(user=user, state=pending, defaults=values)[0]

    return create_once(requests, values["id"], insert_request)


@transaction.atomic
def decide_verification(request_id: UUID, decision: str) -> None:
    request = get_object_or_404(VerificationRequest.objects.select_for_update(), id=request_id)
    if not _record_decision(request, decision):
        return
    users = User.objects.filter(id=request.user_id)
    users.update(verification_requested=False)
    if request.state == SubmissionState.APPROVED:
        users.update(verified=True)
    publish_event(get_user_topic(request.user_id), {"type": "user.changed"})


def suggest_campground(user: User, values: dict[str, Any]) -> Suggestion:
    def insert_suggestion() -> Suggestion:
        facts = CampgroundFacts(
            name=values["name"],
            lat=values["lat"],
            lng=values["lng"],
            phone=values.get("phone", ""),
            website=values.get("website", ""),
            types=values.get("types", []),
            amenities=dict.fromkeys(values.get("amenities", []), True),
            discounts=dict.fromkeys(values.get("discounts", []), True),
            max_site_length_m=values.get("max_site_length_m"),
        )
        return _insert_suggestion(user, values, facts, None)

    return create_once(Suggestion.objects.filter(user=user), values["id"], insert_suggestion)


def suggest_correction(user: User, values: dict[str, Any]) -> Suggestion:
    def insert_correction() -> Suggestion:
        campground = get_listed_campground(values["campground_id"])
        length_m = values.get("max_site_length_m")
        facts = CampgroundFacts(
            amenities=_find_differences(campground.amenities, values.get("amenities")),
            discounts=_find_differences(campground.discounts, values.get("discounts")),
            max_site_length_m=None if length_m == campground.max_site_length_m else length_m,
            is_closed=values.get("is_closed", False),
        )
        if facts == CampgroundFacts() and not values.get("note"):
            raise ValidationError("The correction changes nothing and has no note.")
        return _insert_suggestion(user, values, facts, campground)

    return create_once(Suggestion.objects.filter(user=user), values["id"], insert_correction)


def _find_differences(current: Collection[str], proposed: list[str] | None) -> dict[str, bool]:
    """Map each added name to True and each removed name to False."""
    if proposed is None:
        return {}
    return {name: name in proposed for name in sorted(set(current) ^ set(proposed))}


def _insert_suggestion(
    user: User, values: dict[str, Any], facts: CampgroundFacts, campground: Campground | None
) -> Suggestion:
    enforce_rate_limit(SUGGESTIONS_PER_USER, user.id)
    return Suggestion.objects.create(
        id=values["id"],
        user=user,
        campground=campground,
        facts=asdict(facts),
        note=values.get("note", ""),
    )


def decide_suggestion(suggestion_id: UUID, decision: str) -> None:
    with lock_directory():
        suggestion = get_object_or_404(Suggestion, id=suggestion_id)
        if _record_decision(suggestion, decision) and suggestion.state == SubmissionState.APPROVED:
            campground_id = suggestion.campground_id or uuid4()
            apply_community_facts(campground_id, CampgroundFacts(**suggestion.facts))


def _record_decision(submission: Submission, decision: str) -> bool:
    """Return False when `decision` repeats the recorded one, and raise when it contradicts it."""
    is_approved = decision == SubmissionDecision.APPROVE
    state = SubmissionState.APPROVED if is_approved else SubmissionState.DECLINED
    if submission.state == state:
        return False
    if submission.state != SubmissionState.PENDING:
        raise ApiError(409, "already_decided", f"The submission is already {submission.state}.")
    submission.state = state
    submission.save(update_fields=["state"])
    return True
