from functools import lru_cache

from django.utils import timezone
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import DeviceSession, User
from accounts.tokens import SESSION_CLAIM

# Every request runs this query, and the ORM takes longer to compile it than PostgreSQL to run it.
SESSION_USER_SQL = f"""
SELECT * FROM {User._meta.db_table}
WHERE id = (SELECT user_id FROM {DeviceSession._meta.db_table} WHERE id = %s)
"""


@lru_cache(maxsize=4096)
def decode_access_token(raw_token: bytes) -> AccessToken:
    """Verify a token's signature once. The result outlives the token's expiry."""
    return AccessToken(raw_token)  # type: ignore[arg-type]


class DeviceTokenAuthentication(JWTAuthentication):
    """Load the user through the device session, so that sign-out takes effect at once."""

    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            token = decode_access_token(raw_token)
            token.check_exp(current_time=timezone.now())
        except TokenError as error:
            raise AuthenticationFailed("The access token is invalid or expired.") from error
        return token

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        users = list(User.objects.raw(SESSION_USER_SQL, [validated_token[SESSION_CLAIM]]))
        if not users:
            raise AuthenticationFailed("The access token is revoked.")
        return users[0]


class DeviceTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.DeviceTokenAuthentication"


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed an authenticating permission class."""
    assert isinstance(request.user, User)
    return request.user
