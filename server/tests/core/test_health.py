def test_health_needs_no_sign_in(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_readiness_names_the_missing_region(anonymous_client):
    response = anonymous_client.get("/ready")

    assert response.status_code == 503
    assert response.json() == {"database": True, "channelLayer": True, "region": False}
