from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from core.background import dispatch_task
from core.errors import ApiError
from core.idempotency import create_once
from core.rate_limits import RateLimit, enforce_rate_limit
from live.events import get_user_topic, publish_event
from support.models import SupportTicket, TicketState
from support.tasks import send_reply_email

TICKETS_PER_USER = RateLimit("tickets_per_user", 20, timedelta(hours=1))


def create_ticket(user: User, values: dict[str, Any]) -> SupportTicket:
    def insert_ticket() -> SupportTicket:
        enforce_rate_limit(TICKETS_PER_USER, user.id)
        return SupportTicket.objects.create(user=user, **values)

    return create_once(SupportTicket.objects.filter(user=user), values["id"], insert_ticket)


@transaction.atomic
def answer_ticket(ticket_id: UUID, reply: str) -> None:
    """Store and send `reply`. Repeating the same reply sends nothing."""
    ticket = _lock_ticket(ticket_id)
    if ticket.reply == reply:
        return
    if ticket.state != TicketState.OPEN:
        raise ApiError(409, "already_decided", f"The ticket is already {ticket.state}.")
    ticket.reply = reply
    ticket.replied_at = timezone.now()
    _save_state(ticket, TicketState.ANSWERED)
    dispatch_task(send_reply_email, str(ticket.id))


@transaction.atomic
def close_ticket(ticket_id: UUID) -> None:
    ticket = _lock_ticket(ticket_id)
    _save_state(ticket, TicketState.CLOSED)


def _lock_ticket(ticket_id: UUID) -> SupportTicket:
    return get_object_or_404(SupportTicket.objects.select_for_update(), id=ticket_id)


def _save_state(ticket: SupportTicket, state: TicketState) -> None:
    ticket.state = state
    ticket.save()
    event = {"type": "ticket.changed", "ticketId": str(ticket.id)}
    publish_event(get_user_topic(ticket.user_id), event)
