import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import SignInCode, User
from accounts.tokens import SignIn, create_device_session
from core.database import release_connection
from core.errors import ApiError
from core.rate_limits import RateLimit, delete_expired_counters, enforce_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(hours=1))
# A whole campground can share one address.
CODES_PER_CLIENT = RateLimit("codes_per_client", 30, timedelta(hours=1))
ATTEMPTS_PER_CLIENT = RateLimit("attempts_per_client", 60, timedelta(hours=1))
# Reviews show the display name, so it is never derived from the e-mail address.
DEFAULT_DISPLAY_NAME = "RVer"


def normalize_email(email: str) -> str:
    return email.strip().lower()


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()


def send_sign_in_code(email: str, client_address: str) -> None:
    enforce_rate_limit(CODES_PER_CLIENT, client_address)
    enforce_rate_limit(CODES_PER_EMAIL, email)
    delete_expired_counters()
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()
    code = f"{secrets.randbelow(1_000_000):06d}"
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    body = (
        f"Your Rigway sign-in code is {code}.\n\n"
        "It works once, for 10 minutes. If you did not ask for it, you can ignore this message."
    )
    # A slow SMTP server must not exhaust the pool that every other request needs.
    release_connection()
    try:
        send_mail(f"{code} is your Rigway code", body, None, [email])
    except OSError as error:
        raise ApiError(503, "mail_unavailable", "The code could not be sent.") from error


@transaction.atomic
def consume_code(email: str, code: str) -> bool:
    stored_code = (
        SignInCode.objects.select_for_update()
        .filter(email=email, expires_at__gt=timezone.now(), attempt_count__lt=MAX_CODE_ATTEMPTS)
        .first()
    )
    if stored_code is None:
        return False
    if not constant_time_compare(stored_code.code_hash, hash_code(email, code)):
        stored_code.attempt_count += 1
        stored_code.save(update_fields=["attempt_count"])
        return False
    stored_code.delete()
    return True


def get_or_create_user(email: str) -> User:
    user, _ = User.objects.get_or_create(
        email=email, defaults={"display_name": DEFAULT_DISPLAY_NAME}
    )
    return user


def verify_sign_in_code(email: str, code: str, client_address: str) -> SignIn:
    enforce_rate_limit(ATTEMPTS_PER_CLIENT, client_address)
    if not consume_code(email, code):
        raise ApiError(401, "invalid_code", "The code is wrong, used or expired.")
    return create_device_session(get_or_create_user(email))


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete `user`. Each domain's foreign key decides whether its rows go or are anonymised."""
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()
