import pytest

from tests.campgrounds.factories import post_record
from tests.factories import create_client, create_user

pytestmark = pytest.mark.django_db(transaction=True)


def post_ticket(client, **values):
    defaults = {"subject": "Wrong height", "message": "The bridge is lower than shown."}
    return post_record(client, "/tickets", **{**defaults, **values})


def answer_ticket(moderator_client, ticket, reply="We have corrected it."):
    path = f"/moderation/tickets/{ticket.json()['id']}/reply"
    return moderator_client.post(path, {"reply": reply})


def list_tickets(client):
    return client.get("/tickets").json()["results"]


def test_replayed_ticket_is_stored_once_as_open(client):
    post_ticket(client, id=post_ticket(client).json()["id"])

    assert [ticket["state"] for ticket in list_tickets(client)] == ["open"]


def test_ticket_is_private_to_its_sender(client):
    post_ticket(client)

    assert list_tickets(create_client(create_user())) == []


@pytest.mark.parametrize("values", [{"subject": " "}, {"subject": "x" * 121}, {"message": ""}])
def test_invalid_field_is_named(client, values):
    assert post_ticket(client, **values).json()["fieldErrors"].keys() == values.keys()


def test_reply_reaches_the_sender_live(user, client, moderator_client, live_events):
    answer_ticket(moderator_client, post_ticket(client))

    [ticket] = list_tickets(client)
    assert (ticket["state"], ticket["reply"]) == ("answered", "We have corrected it.")
    assert live_events == [
        (f"user.{user.id}", {"type": "ticket.changed", "ticketId": ticket["id"]})
    ]


def test_reply_is_mailed_once(user, client, moderator_client, mailoutbox):
    ticket = post_ticket(client)

    answer_ticket(moderator_client, ticket)
    answer_ticket(moderator_client, ticket)

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == ([user.email], "Re: Wrong height")
    assert mail.body.startswith("We have corrected it.")


def test_line_break_in_a_subject_never_reaches_a_header(client, moderator_client, mailoutbox):
    ticket = post_ticket(client, subject="Help\r\nBcc: other@example.com\u2028now")

    answer_ticket(moderator_client, ticket)

    headers = mailoutbox[0].message()
    assert (headers["Subject"], headers["Bcc"]) == ("Re: Help Bcc: other@example.com now", None)


def test_second_moderator_does_not_overwrite_a_reply(client, moderator_client):
    ticket = post_ticket(client)
    answer_ticket(moderator_client, ticket)

    response = answer_ticket(moderator_client, ticket, "Another answer.")

    assert response.status_code == 409
    assert list_tickets(client)[0]["reply"] == "We have corrected it."


def test_closed_ticket_leaves_the_queue(client, moderator_client):
    ticket_id = post_ticket(client).json()["id"]

    moderator_client.post(f"/moderation/tickets/{ticket_id}/close")

    assert moderator_client.get("/moderation/tickets").json()["results"] == []
    assert list_tickets(client)[0]["state"] == "closed"
