import pytest
from django.core.management import CommandError, call_command

from accounts.models import User


def test_display_name_and_voice_rate_are_saved(client):
    client.patch("/me", {"displayName": "Dana", "voiceRate": 1.25})

    body = client.get("/me").json()
    assert (body["displayName"], body["voiceRate"]) == ("Dana", 1.25)


def test_user_cannot_raise_their_own_standing(client):
    body = client.patch("/me", {"role": "moderator", "verified": True, "pro": True}).json()

    assert (body["role"], body["verified"], body["pro"]) == ("rver", False, False)


@pytest.mark.parametrize("voice_rate", [0.4, 1.6, "NaN"])
def test_voice_rate_out_of_range_names_the_field(client, voice_rate):
    assert "voiceRate" in client.patch("/me", {"voiceRate": voice_rate}).json()["fieldErrors"]


def test_grant_moderator_creates_the_first_moderator(db):
    call_command("grant_moderator", "Mo@Example.com")

    assert User.objects.get(email="mo@example.com").is_moderator


def test_grant_moderator_refuses_a_malformed_address(db):
    with pytest.raises(CommandError, match="not an e-mail address"):
        call_command("grant_moderator", "mo")
