import asyncio
import hashlib
import itertools
import json
import os
import subprocess
import sys
import uuid

import httpx
import pytest

from stress.deployment import SERVER_DIRECTORY
from stress.driver import Driver
from tests.api.records import DIMENSIONS, POSITION, RV, STOPS, TEXT, build_photo_file, build_trip

POLL_COUNT = 240
driver_indexes = itertools.count()


@pytest.fixture
async def drivers(deployment):
    """Two verified Pro users, one on each API process."""
    pair = [await Driver(deployment, next(driver_indexes)).sign_in() for _ in range(2)]
    deployment.execute_sql(
        "UPDATE accounts_user SET verified = true, pro = true, pro_expires_at = '2099-01-01'"
    )
    return pair


async def poll_until(driver, url, is_done):
    for _ in range(POLL_COUNT):
        body = (await driver.http.get(url)).json()
        if is_done(body):
            return body
        await asyncio.sleep(0.5)
    raise TimeoutError(f"{url} did not reach the expected state: {body}")


def test_deployment_check_is_clean(deployment):
    assert "no issues" in deployment.run_command("check", "--deploy", "--fail-level", "WARNING")


def test_production_refuses_to_start_without_its_secrets():
    environment = {"PATH": os.environ["PATH"]}
    command = [sys.executable, "manage.py", "check"]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True)

    assert b"SECRET_KEY" in result.stderr


async def test_both_processes_are_ready(drivers):
    assert [(await driver.http.get("/ready")).status_code for driver in drivers] == [200, 200]


async def test_development_endpoints_are_absent(drivers):
    response = await drivers[0].http.get("/dev/sign-in-code", params={"email": drivers[0].email})

    assert response.status_code == 404


async def test_route_from_one_process_is_served_by_the_other(drivers):
    first, second = drivers
    route = (await first.http.post("/routes", json={"stops": STOPS, **DIMENSIONS})).json()

    response = await first.http.get(f"http://127.0.0.1:{second.port}/routes/{route['id']}")

    assert response.json()["polyline"] == route["polyline"]


async def test_alert_reaches_a_socket_on_the_other_process(drivers):
    alert_id = str(uuid.uuid4())
    async with await drivers[1].open_live_socket(POSITION) as socket:
        await drivers[0].http.post("/traffic", json={"id": alert_id, "kind": "jam", **POSITION})

        event = json.loads(await asyncio.wait_for(socket.recv(), 10))

    assert event["alert"]["id"] == alert_id


async def test_pack_built_by_the_worker_downloads_from_s3(drivers):
    driver = drivers[0]
    await driver.http.post("/rvs", json=RV)
    trip = (await driver.http.put(f"/trips/{uuid.uuid4()}", json=build_trip(0))).json()
    pack_id = (await driver.http.post("/packs", json={"tripId": trip["id"]})).json()["id"]
    pack = await poll_until(driver, f"/packs/{pack_id}", lambda body: body["state"] != "queued")
    section = pack["manifest"]["sections"][0]
    chunk_end = section["offset"] + min(section["length"], pack["manifest"]["chunkSizeBytes"])

    redirect = await driver.http.get(f"/packs/{pack_id}/file")
    headers = {"Range": f"bytes={section['offset']}-{chunk_end - 1}"}
    chunk = httpx.get(redirect.headers["Location"], headers=headers, trust_env=False)

    assert hashlib.sha256(chunk.content).hexdigest() == section["chunkHashes"][0]


async def test_photo_processed_by_the_worker_is_served(drivers):
    driver = drivers[0]
    park_id = (await driver.http.get("/campgrounds")).json()["results"][0]["id"]
    review = {"id": str(uuid.uuid4()), "campgroundId": park_id, "overall": 4, "text": TEXT}
    await driver.http.post("/reviews", json=review)
    files, data = {"file": build_photo_file()}, {"id": str(uuid.uuid4())}
    await driver.http.post(f"/reviews/{review['id']}/photos", data=data, files=files)
    park = await poll_until(driver, f"/campgrounds/{park_id}", lambda body: body["photos"])

    response = await driver.http.get(park["photos"][0]["path"], follow_redirects=True)

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_logs_hold_no_code_token_or_position(deployment, drivers):
    driver = drivers[0]
    await driver.http.get("/places", params={"query": "Juniper", **POSITION})
    await driver.http.post("/routes", json={"stops": [STOPS[0], POSITION], **DIMENSIONS})
    secrets = [
        deployment.codes_by_email[driver.email],
        driver.tokens["accessToken"],
        driver.tokens["refreshToken"],
        str(POSITION["lat"])[:6],
    ]

    logs = deployment.read_application_logs()

    assert [secret for secret in secrets if secret in logs] == []
