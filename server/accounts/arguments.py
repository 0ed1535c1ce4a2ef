from django.core.exceptions import ValidationError
from django.core.management import CommandError
from django.core.validators import validate_email

from accounts.services import normalize_email


def parse_email_argument(text: str) -> str:
    email = normalize_email(text)
    try:
        validate_email(email)
    except ValidationError as error:
        raise CommandError(f"{text!r} is not an e-mail address.") from error
    return email
