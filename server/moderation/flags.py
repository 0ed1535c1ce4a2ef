from datetime import timedelta
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from campgrounds.services import lock_directory
from core.idempotency import create_once
from core.rate_limits import RateLimit, enforce_rate_limit
from moderation.models import (
    CaseDecision,
    CaseState,
    Flag,
    FlagState,
    FlagTargetType,
    ModerationCase,
)
from reviews.models import ContentStatus, Review, Tip
from reviews.services import set_content_status

HIDING_FLAG_COUNT = 3
FLAGS_PER_USER = RateLimit("flags_per_user", 30, timedelta(hours=1))


def create_flag(user: User, values: dict[str, Any]) -> Flag:
    """Record the flag, or return the one that `user` already has on the same item."""

    def insert_flag() -> Flag:
        enforce_rate_limit(FLAGS_PER_USER, user.id)
        with lock_directory():
            case = _get_or_create_case(values["target_type"], values["target_id"])
            # A flag that arrives after a moderator hid the item has nothing left to ask for.
            state = FlagState.RESOLVED if case.state == CaseState.HIDDEN else FlagState.OPEN
            defaults = {"id": values["id"], "reason": values["reason"], "state": state}
            flag, is_new = Flag.objects.get_or_create(case=case, user=user, defaults=defaults)
            if is_new and state == FlagState.OPEN:
                _escalate_case(case)
        return flag

    return create_once(Flag.objects.filter(user=user), values["id"], insert_flag)


def _get_or_create_case(target_type: str, target_id: UUID) -> ModerationCase:
    if target_type == FlagTargetType.REVIEW:
        review = get_object_or_404(Review, id=target_id)
        return ModerationCase.objects.get_or_create(review=review)[0]
    return ModerationCase.objects.get_or_create(tip=get_object_or_404(Tip, id=target_id))[0]


def _escalate_case(case: ModerationCase) -> None:
    if case.state == CaseState.APPROVED:
        case.state = CaseState.OPEN
        case.created_at = timezone.now()
        case.save()
    if case.flags.filter(state=FlagState.OPEN).count() >= HIDING_FLAG_COUNT:
        set_content_status(case.content, ContentStatus.HIDDEN)


def decide_case(case_id: UUID, decision: str) -> None:
    """Show or hide the item and resolve its flags. A later decision may reverse an earlier one."""
    is_approved = decision == CaseDecision.APPROVE
    with lock_directory():
        case = get_object_or_404(ModerationCase, id=case_id)
        case.state = CaseState.APPROVED if is_approved else CaseState.HIDDEN
        case.save()
        case.flags.update(state=FlagState.RESOLVED)
        status = ContentStatus.VISIBLE if is_approved else ContentStatus.HIDDEN
        set_content_status(case.content, status)
