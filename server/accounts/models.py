import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone


class Role(models.TextChoices):
    RVER = "rver"
    MODERATOR = "moderator"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=40)
    role = models.CharField(max_length=16, choices=Role, default=Role.RVER)
    verified = models.BooleanField(default=False)
    verification_requested = models.BooleanField(default=False)
    pro = models.BooleanField(default=False)
    pro_expires_at = models.DateTimeField(null=True)
    # Not a foreign key, because vehicles depends on accounts. vehicles.services keeps it valid.
    active_rv_id = models.UUIDField(null=True)
    voice_rate = models.FloatField(
        default=1.0, validators=[MinValueValidator(0.5), MaxValueValidator(1.5)]
    )
    created_at = models.DateTimeField(auto_now_add=True)

    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "email"

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR

    @property
    def has_active_pro(self) -> bool:
        return self.pro and self.pro_expires_at is not None and self.pro_expires_at > timezone.now()


class SignInCode(models.Model):
    """The newest one-time code sent to an address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Sign-in code expiring at {self.expires_at}"


class DeviceSession(models.Model):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    generation = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)
