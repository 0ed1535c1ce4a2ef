"""Access tokens, and refresh tokens that rotate but survive a lost response."""

from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import DeviceSession, User
from core.errors import ApiError

SESSION_CLAIM = "session_id"
GENERATION_CLAIM = "generation"


class DeviceRefreshToken(Token):
    token_type = "refresh"
    lifetime = timedelta(days=365)


@dataclass(frozen=True)
class SignIn:
    access_token: str
    refresh_token: str
    user: User


def issue_tokens(session: DeviceSession) -> SignIn:
    access_token = AccessToken()
    access_token[SESSION_CLAIM] = str(session.id)
    refresh_token = DeviceRefreshToken()
    refresh_token[SESSION_CLAIM] = str(session.id)
    refresh_token[GENERATION_CLAIM] = session.generation
    return SignIn(str(access_token), str(refresh_token), session.user)


def create_device_session(user: User) -> SignIn:
    return issue_tokens(DeviceSession.objects.create(user=user))


def build_invalid_token_error() -> ApiError:
    return ApiError(401, "invalid_refresh_token", "The refresh token is invalid or revoked.")


def decode_refresh_token(encoded_token: str) -> DeviceRefreshToken:
    try:
        return DeviceRefreshToken(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise build_invalid_token_error() from error


@transaction.atomic
def rotate_tokens(encoded_token: str) -> SignIn:
    """Accept the current generation, and the previous one in case its response was lost."""
    token = decode_refresh_token(encoded_token)
    session = DeviceSession.objects.select_for_update().filter(id=token[SESSION_CLAIM]).first()
    if session is None or session.generation - token[GENERATION_CLAIM] not in (0, 1):
        raise build_invalid_token_error()
    if token[GENERATION_CLAIM] == session.generation:
        session.generation += 1
        session.save(update_fields=["generation"])
    return issue_tokens(session)


def revoke_device_session(encoded_token: str) -> None:
    DeviceSession.objects.filter(id=decode_refresh_token(encoded_token)[SESSION_CLAIM]).delete()
