import json
import threading

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from werkzeug import Request, Response
from werkzeug.serving import make_server

from billing.google import SCOPE
from tests.factories import create_client, create_user

PURCHASES_PATH = "/applications/app.rigway.mobile/purchases"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class PlayMock:
    """The OAuth token endpoint and the two Android Publisher calls, on loopback."""

    def __init__(self):
        self.subscriptions = {}
        self.acknowledged_paths = []
        self.is_failing = False
        self.server = make_server("127.0.0.1", 0, Request.application(self.respond))
        self.url = f"http://127.0.0.1:{self.server.server_port}"

    def add_subscription(self, token, state="ACTIVE", **values):
        self.subscriptions[f"{PURCHASES_PATH}/subscriptionsv2/tokens/{token}"] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [
                {"productId": "app.rigway.pro.monthly", "expiryTime": "2100-01-01T00:00:00.000Z"}
            ],
            **values,
        }

    def respond(self, request):
        if request.path == "/token":
            assertion = request.form["assertion"]
            claims = jwt.decode(
                assertion, PRIVATE_KEY.public_key(), ["RS256"], audience=request.url
            )
            return Response(json.dumps({"access_token": claims["scope"]}))
        if self.is_failing or request.headers["Authorization"] != f"Bearer {SCOPE}":
            return Response(status=500)
        if request.method == "POST":
            self.acknowledged_paths.append(request.path)
            return Response(status=204)
        subscription = self.subscriptions.get(request.path)
        return Response(json.dumps(subscription), status=200 if subscription else 404)


@pytest.fixture
def play(settings, tmp_path):
    mock = PlayMock()
    private_key = PRIVATE_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    account = {
        "client_email": "billing@example.com",
        "private_key": private_key.decode(),
        "token_uri": f"{mock.url}/token",
    }
    settings.GOOGLE_PLAY_API_URL = mock.url
    settings.GOOGLE_SERVICE_ACCOUNT_PATH = tmp_path / "account.json"
    settings.GOOGLE_SERVICE_ACCOUNT_PATH.write_text(json.dumps(account))
    threading.Thread(target=mock.server.serve_forever, args=[0.01]).start()
    yield mock
    mock.server.shutdown()


def post_token(client, token="token-1"):
    return client.post("/billing/receipts", {"store": "google", "receipt": token})


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_entitled_subscription_grants_pro(client, play, state):
    play.add_subscription("token-1", state)

    assert post_token(client).json()["proExpiresAt"] == "2100-01-01T00:00:00Z"


@pytest.mark.parametrize("state", ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED"])
def test_inactive_subscription_grants_nothing(client, play, state):
    play.add_subscription("token-1", state)

    assert post_token(client).status_code == 422
    assert client.get("/me").json()["pro"] is False


def test_pending_purchase_is_acknowledged(client, play):
    play.add_subscription("token-1", acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")

    post_token(client)

    assert play.acknowledged_paths == [
        f"{PURCHASES_PATH}/subscriptions/app.rigway.pro.monthly/tokens/token-1:acknowledge"
    ]


@pytest.mark.parametrize("token", ["unknown", "..", "a/b?c"])
def test_unknown_or_malformed_token_is_refused(client, play, token):
    assert post_token(client, token).json()["code"] == "invalid_receipt"


def test_replacement_retires_the_linked_purchase(client, play):
    play.add_subscription("token-1")
    play.add_subscription("token-2", linkedPurchaseToken="token-1")
    post_token(client, "token-1")

    post_token(create_client(create_user()), "token-2")

    assert client.get("/me").json()["pro"] is False


def test_store_failure_is_a_503(client, play):
    play.is_failing = True

    assert post_token(client).status_code == 503
