from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.tokens import SESSION_CLAIM


class DeviceTokenAuthentication(JWTAuthentication):
    """Load the user through the device session, so that sign-out takes effect at once."""

    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            return super().get_validated_token(raw_token)
        except AuthenticationFailed as error:
            raise AuthenticationFailed("The access token is invalid or expired.") from error

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.get(device_sessions__id=validated_token[SESSION_CLAIM])
        except User.DoesNotExist as error:
            raise AuthenticationFailed("The access token is revoked.") from error


class DeviceTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.DeviceTokenAuthentication"


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed an authenticating permission class."""
    assert isinstance(request.user, User)
    return request.user
