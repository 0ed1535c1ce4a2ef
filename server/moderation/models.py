import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from campgrounds.models import Campground
from reviews.models import Review, Tip


class FlagTargetType(models.TextChoices):
    REVIEW = "review"
    TIP = "tip"


class FlagState(models.TextChoices):
    OPEN = "open"
    RESOLVED = "resolved"


class CaseState(models.TextChoices):
    OPEN = "open"
    APPROVED = "approved"
    HIDDEN = "hidden"


class CaseDecision(models.TextChoices):
    APPROVE = "approve"
    HIDE = "hide"


class SubmissionState(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class SubmissionDecision(models.TextChoices):
    APPROVE = "approve"
    DECLINE = "decline"


class ModerationCase(models.Model):
    """A flagged review or tip. It stays in the queue even if its flaggers delete their accounts."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    review = models.OneToOneField(Review, models.CASCADE, null=True, related_name="+")
    tip = models.OneToOneField(Tip, models.CASCADE, null=True, related_name="+")
    state = models.TextField(choices=CaseState, default=CaseState.OPEN)
    # Reset when a new flag reopens the case.
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(review__isnull=True) ^ models.Q(tip__isnull=True),
                name="case_has_one_target",
            )
        ]

    def __str__(self) -> str:
        return f"case {self.id}"

    @property
    def content(self) -> Review | Tip:
        content = self.review or self.tip
        assert content is not None
        return content

    @property
    def target_type(self) -> FlagTargetType:
        return FlagTargetType.REVIEW if self.review_id else FlagTargetType.TIP


class Flag(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    case = models.ForeignKey(ModerationCase, models.CASCADE, related_name="flags")
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    reason = models.TextField()
    state = models.TextField(choices=FlagState, default=FlagState.OPEN)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [models.UniqueConstraint(fields=["case", "user"], name="one_flag_per_user")]

    def __str__(self) -> str:
        return f"flag {self.id}"

    @property
    def target_type(self) -> FlagTargetType:
        return self.case.target_type

    @property
    def target_id(self) -> uuid.UUID | None:
        return self.case.review_id or self.case.tip_id


class Submission(models.Model):
    """Something that a user asks a moderator to approve."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    state = models.TextField(choices=SubmissionState, default=SubmissionState.PENDING)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self._meta.model_name} {self.id}"


class VerificationRequest(Submission):
    message = models.TextField()


class Suggestion(Submission):
    """A new park, or a correction to `campground`."""

    campground = models.ForeignKey(Campground, models.CASCADE, null=True, related_name="+")
    # CampgroundFacts. A correction holds only what differed from the park when it was sent.
    facts = models.JSONField()
    note = models.TextField(blank=True)
