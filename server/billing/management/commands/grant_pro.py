from datetime import UTC, date, datetime, time
from typing import Any

from django.core.management import BaseCommand, CommandParser

from accounts.arguments import parse_email_argument
from accounts.services import get_or_create_user
from billing.services import grant_pro


class Command(BaseCommand):
    help = "Give an account Pro through the end of a day (UTC). A past date ends an earlier grant."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument(
            "--expires-at", type=date.fromisoformat, required=True, metavar="YYYY-MM-DD"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        user = get_or_create_user(parse_email_argument(options["email"]))
        user = grant_pro(user, datetime.combine(options["expires_at"], time(23, 59, 59), UTC))
        self.stdout.write(f"Pro for {user.email} expires at {user.pro_expires_at}.")
