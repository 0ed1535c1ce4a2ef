from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tokens import create_device_session


@pytest.fixture
def sign_in(user):
    return create_device_session(user)


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", {"refreshToken": refresh_token})


def get_me(client, access_token):
    return client.get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}")


def test_refreshed_access_token_authenticates(anonymous_client, sign_in):
    tokens = refresh_tokens(anonymous_client, sign_in.refresh_token).json()

    assert get_me(anonymous_client, tokens["accessToken"]).status_code == 200


def test_lost_refresh_responses_can_be_retried(anonymous_client, sign_in):
    statuses = [refresh_tokens(anonymous_client, sign_in.refresh_token).status_code for _ in "123"]

    assert statuses == [200, 200, 200]


def test_token_two_generations_old_is_refused(anonymous_client, sign_in):
    second_token = refresh_tokens(anonymous_client, sign_in.refresh_token).json()["refreshToken"]
    refresh_tokens(anonymous_client, second_token)

    assert refresh_tokens(anonymous_client, sign_in.refresh_token).status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_client, sign_in):
    assert get_me(anonymous_client, sign_in.refresh_token).status_code == 401


def test_used_access_token_expires_after_15_minutes(anonymous_client, sign_in, monkeypatch):
    get_me(anonymous_client, sign_in.access_token)
    expiry_time = timezone.now() + timedelta(minutes=15)
    monkeypatch.setattr(timezone, "now", lambda: expiry_time)

    assert get_me(anonymous_client, sign_in.access_token).status_code == 401


def test_access_token_with_another_signature_is_refused(anonymous_client, sign_in):
    get_me(anonymous_client, sign_in.access_token)
    content, other_signature = (
        sign_in.access_token.rsplit(".", 1)[0],
        sign_in.refresh_token.rsplit(".", 1)[1],
    )

    assert get_me(anonymous_client, f"{content}.{other_signature}").status_code == 401


def test_sign_out_revokes_both_tokens(anonymous_client, sign_in):
    get_me(anonymous_client, sign_in.access_token)

    anonymous_client.post("/auth/sign-out", {"refreshToken": sign_in.refresh_token})

    assert get_me(anonymous_client, sign_in.access_token).status_code == 401
    assert refresh_tokens(anonymous_client, sign_in.refresh_token).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(anonymous_client, client, sign_in):
    anonymous_client.post("/auth/sign-out", {"refreshToken": sign_in.refresh_token})

    assert client.get("/me").status_code == 200


def test_account_deletion_revokes_tokens(anonymous_client, client, sign_in):
    client.delete("/me")

    assert refresh_tokens(anonymous_client, sign_in.refresh_token).status_code == 401
