from typing import Any

from django.core.management import BaseCommand, CommandParser

from accounts.arguments import parse_email_argument
from accounts.models import Role
from accounts.services import get_or_create_user


class Command(BaseCommand):
    help = "Make the account with this e-mail address a moderator, creating it if it is absent."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> None:
        user = get_or_create_user(parse_email_argument(options["email"]))
        user.role = Role.MODERATOR
        user.verified = True
        user.save(update_fields=["role", "verified"])
        self.stdout.write(f"{user.email} is a moderator.")
