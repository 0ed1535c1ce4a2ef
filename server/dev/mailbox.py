"""A mail backend that prints each message and keeps the newest one per recipient."""

import hashlib
from collections.abc import Sequence
from pathlib import Path

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


def get_mailbox_path(email: str) -> Path:
    return settings.MAILBOX_DIRECTORY / hashlib.sha256(email.strip().lower().encode()).hexdigest()


class MailboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        settings.MAILBOX_DIRECTORY.mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            for recipient in message.to:
                get_mailbox_path(recipient).write_text(f"{message.subject}\n\n{message.body}")
                print(f"Mail to {recipient}: {message.subject}", flush=True)
        return len(email_messages)
