import re
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from accounts import services
from accounts.models import SignInCode, User
from benchmarks.support.api_server import find_free_port
from tests.factories import create_user, run_concurrently

EMAIL = "sam@example.com"


def request_code(client, mailoutbox, email=EMAIL):
    assert client.post("/auth/code", {"email": email}).status_code == 204
    return re.search(r"\d{6}", mailoutbox[-1].body).group()


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def use_smtp_port(settings, port):
    options = {"host": "127.0.0.1", "port": port, "timeout": 5}
    backend = "django.core.mail.backends.smtp.EmailBackend"
    settings.MAILERS = {"default": {"BACKEND": backend, "OPTIONS": options}}


@pytest.fixture
def smtp_envelopes(settings):
    envelopes = []

    class RecordingHandler:
        async def handle_DATA(self, server, session, envelope):  # noqa: N802
            envelopes.append(envelope)
            return "250 OK"

    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    use_smtp_port(settings, controller.port)
    yield envelopes
    controller.stop()


def test_code_delivered_by_smtp_signs_in(anonymous_client, smtp_envelopes):
    anonymous_client.post("/auth/code", {"email": EMAIL})
    code = re.search(rb"code is (\d{6})", smtp_envelopes[0].content).group(1).decode()

    response = verify_code(anonymous_client, code)

    assert smtp_envelopes[0].rcpt_tos == [EMAIL]
    assert response.json()["user"]["email"] == EMAIL


def test_stopped_smtp_server_is_a_503(anonymous_client, settings):
    use_smtp_port(settings, find_free_port())

    response = anonymous_client.post("/auth/code", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_email_is_trimmed_and_case_insensitive(anonymous_client, mailoutbox):
    user = create_user(email=EMAIL)
    code = request_code(anonymous_client, mailoutbox, " Sam@Example.COM ")

    response = verify_code(anonymous_client, code, "SAM@example.com")

    assert response.json()["user"]["id"] == str(user.id)


def test_requesting_a_code_creates_no_account(anonymous_client, mailoutbox):
    request_code(anonymous_client, mailoutbox)

    assert not User.objects.exists()


def test_code_is_stored_hashed(anonymous_client, mailoutbox):
    code = request_code(anonymous_client, mailoutbox)

    assert code not in SignInCode.objects.values_list().get()


def test_wrong_code_is_a_401(anonymous_client, mailoutbox):
    request_code(anonymous_client, mailoutbox)

    response = verify_code(anonymous_client, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_code_is_single_use(anonymous_client, mailoutbox):
    code = request_code(anonymous_client, mailoutbox)
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).status_code == 401


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(590, 200), (601, 401)])
def test_code_lasts_ten_minutes(
    anonymous_client, mailoutbox, monkeypatch, elapsed_s, expected_status
):
    code = request_code(anonymous_client, mailoutbox)
    later = timezone.now() + timedelta(seconds=elapsed_s)
    monkeypatch.setattr(timezone, "now", lambda: later)

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(anonymous_client, mailoutbox, wrong_count, expected_status):
    code = request_code(anonymous_client, mailoutbox)
    for _ in range(wrong_count):
        verify_code(anonymous_client, "wrong")

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_for_one_address_admit_exactly_five():
    def post_request(index):
        return APIClient().post("/auth/code", {"email": EMAIL}).status_code

    assert sorted(run_concurrently(post_request, 20)) == [204] * 5 + [429] * 15


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_count_exactly_five_attempts(mailoutbox):
    request_code(APIClient(), mailoutbox)

    run_concurrently(lambda index: verify_code(APIClient(), "wrong"), 20)

    assert SignInCode.objects.get().attempt_count == 5


def test_forwarded_header_does_not_reset_the_client_limit(anonymous_client):
    statuses = [
        anonymous_client.post(
            "/auth/code",
            {"email": f"rver{index}@example.com"},
            HTTP_X_FORWARDED_FOR=f"127.0.1.{index}",
        ).status_code
        for index in range(31)
    ]

    assert statuses == [204] * 30 + [429]


@pytest.mark.django_db(transaction=True)
def test_sending_a_code_holds_no_database_connection(monkeypatch):
    held_connections = []
    monkeypatch.setattr(
        services, "send_mail", lambda *arguments: held_connections.append(connection.connection)
    )

    APIClient().post("/auth/code", {"email": EMAIL})

    assert held_connections == [None]
