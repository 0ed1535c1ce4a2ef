import asyncio
import json
import os
import subprocess
import sys
import uuid

from websockets import CloseCode

from stress.deployment import SERVER_DIRECTORY
from tests.api.records import DIMENSIONS, POSITION, STOPS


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

    pack = await driver.wait_for_pack(await driver.request_pack())

    assert await driver.is_first_chunk_intact(pack)


async def test_photo_processed_by_the_worker_is_served(drivers):
    photo_path = await drivers[0].publish_photo()

    response = await drivers[0].http.get(photo_path)

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_oversized_live_message_closes_the_socket(drivers):
    async with await drivers[0].open_live_socket(POSITION) as socket:
        await socket.send("x" * 65_537)
        await socket.wait_closed()

    assert socket.close_code == CloseCode.MESSAGE_TOO_BIG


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
