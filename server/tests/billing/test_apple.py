import pytest

from tests.billing.apple_chain import AppleChain, get_timestamp_ms
from tests.factories import create_client, create_user


@pytest.fixture
def trust_chain(settings, tmp_path):
    def write_root(chain):
        settings.APPLE_ROOT_CERTIFICATE_PATH = tmp_path / "root.cer"
        settings.APPLE_ROOT_CERTIFICATE_PATH.write_bytes(chain.certificates[2])
        return chain

    return write_root


@pytest.fixture
def chain(trust_chain):
    return trust_chain(AppleChain())


def post_receipt(client, receipt):
    return client.post("/billing/receipts", {"store": "apple", "receipt": receipt})


def assert_refused(client, receipt, expected_code):
    assert post_receipt(client, receipt).json()["code"] == expected_code
    assert client.get("/me").json()["pro"] is False


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_signed_transaction_grants_pro_until_its_expiry(client, chain, environment):
    receipt = chain.sign_transaction(environment=environment, expiresDate=4_102_444_800_000)

    body = post_receipt(client, receipt).json()

    assert (body["pro"], body["proExpiresAt"]) == (True, "2100-01-01T00:00:00Z")


def test_chain_with_its_own_root_is_refused(client, chain):
    assert_refused(client, AppleChain().sign_transaction(), "invalid_receipt")


def test_genuine_chain_with_another_signing_key_is_refused(client, chain):
    chain.signing_key = AppleChain().signing_key

    assert_refused(client, chain.sign_transaction(), "invalid_receipt")


def test_leaf_without_the_receipt_extension_is_refused(client, trust_chain):
    chain = trust_chain(AppleChain(leaf_extension_oid=None))

    assert_refused(client, chain.sign_transaction(), "invalid_receipt")


def test_text_that_is_no_jws_is_refused(client, chain):
    assert_refused(client, "not.a.receipt", "invalid_receipt")


@pytest.mark.parametrize(
    "values",
    [
        {"bundleId": "com.example.other"},
        {"productId": "app.rigway.sticker"},
        {"environment": "Xcode"},
        {"signedDate": 0},
    ],
)
def test_transaction_that_does_not_apply_is_refused(client, chain, values):
    assert_refused(client, chain.sign_transaction(**values), "invalid_receipt")


def test_expired_transaction_grants_nothing(client, chain):
    receipt = chain.sign_transaction(expiresDate=get_timestamp_ms(-1))

    assert_refused(client, receipt, "receipt_expired")


def test_receipt_from_before_a_refund_grants_nothing(client, chain):
    original_receipt = chain.sign_transaction(signedDate=get_timestamp_ms(-2))
    post_receipt(client, original_receipt)
    post_receipt(client, chain.sign_transaction(revocationDate=get_timestamp_ms(-1)))

    assert_refused(client, original_receipt, "receipt_expired")


def test_receipt_serves_one_account(client, chain):
    post_receipt(create_client(create_user()), chain.sign_transaction())

    assert_refused(client, chain.sign_transaction(), "receipt_in_use")


def test_purchase_made_for_another_account_is_refused(client, chain):
    receipt = chain.sign_transaction(appAccountToken=str(create_user().id))

    assert_refused(client, receipt, "receipt_in_use")


def test_purchase_of_a_deleted_account_can_be_restored(client, chain):
    buyer = create_user()
    receipt = chain.sign_transaction(appAccountToken=str(buyer.id))
    post_receipt(create_client(buyer), receipt)
    buyer.delete()

    assert post_receipt(client, receipt).json()["pro"] is True
