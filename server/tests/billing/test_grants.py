from django.core.management import call_command

from config import base_settings

FAKE_RECEIPT = {"store": "fake", "receipt": "purchase-1|2090-01-01T00:00:00Z"}


def test_grant_lasts_through_the_given_day(client, user):
    call_command("grant_pro", user.email, "--expires-at", "2099-06-30")

    assert client.get("/me").json()["proExpiresAt"] == "2099-06-30T23:59:59Z"


def test_shorter_purchase_does_not_shorten_a_grant(client, user):
    call_command("grant_pro", user.email, "--expires-at", "2099-06-30")

    body = client.post("/billing/receipts", FAKE_RECEIPT).json()

    assert body["proExpiresAt"] == "2099-06-30T23:59:59Z"


def test_production_verifiers_refuse_the_fake_store(client, settings):
    settings.RECEIPT_VERIFIERS = base_settings.RECEIPT_VERIFIERS

    assert "store" in client.post("/billing/receipts", FAKE_RECEIPT).json()["fieldErrors"]
