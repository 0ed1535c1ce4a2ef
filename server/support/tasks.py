import textwrap

from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.db import OperationalError

from support.models import SupportTicket


@shared_task(
    autoretry_for=(OSError, OperationalError),
    retry_backoff=30,
    retry_backoff_max=settings.JOB_REDELIVERY_S // 2,
    max_retries=200,
)
def send_reply_email(ticket_id: str) -> None:
    ticket = SupportTicket.objects.select_related("user").filter(id=ticket_id).first()
    if ticket is None:
        return
    body = (
        f"{ticket.reply}\n\n"
        "Rigway Support\n"
        "To write to us again, open Account, then Support, in the app.\n\n"
        f"You wrote:\n{textwrap.indent(ticket.message, '> ')}\n"
    )
    send_mail(f"Re: {ticket.subject}", body, None, [ticket.user.email])
