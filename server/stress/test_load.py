"""Simulated drivers hold a WebSocket, reroute and review, first undisturbed, then with restarts."""

import asyncio
import os
import random
import statistics
import time
import uuid
from collections import Counter

import httpx
import pytest
from websockets.exceptions import WebSocketException

from stress.driver import Driver
from tests.api.records import DIMENSIONS, LOCATIONS, POSITION, TEXT

DRIVER_COUNT = int(os.environ.get("STRESS_DRIVERS", "200"))
DURATION_S = int(os.environ.get("STRESS_DURATION_S", "300"))
MEAN_ACTION_INTERVAL_S = 20
DOWNTIME_S = 5
RECOVERY_S = 25
DESTINATIONS = ["silverFord", "parkPastLowBridge", "parkPastPass", "lakesidePark", "nearbyPark"]


class Fleet:
    def __init__(self, drivers, park_ids):
        self.drivers, self.park_ids = drivers, park_ids
        self.status_counts = Counter()
        self.route_durations_s = []
        self.accepted_review_ids = set()
        self.sockets = {}
        self.socket_drop_count = 0

    async def send_request(self, driver, url, body):
        try:
            status = (await driver.http.post(url, json=body)).status_code
        except httpx.TransportError:
            status = 599
        self.status_counts[status] += 1
        return status

    async def request_reroute(self, driver, generator):
        stops = [LOCATIONS[name] for name in generator.sample(DESTINATIONS, 2)]
        start = time.monotonic()
        await self.send_request(driver, "/routes", {"stops": stops, **DIMENSIONS})
        self.route_durations_s.append(time.monotonic() - start)

    async def post_review(self, driver, generator):
        park_id = generator.choice(self.park_ids)
        review = {"id": str(uuid.uuid4()), "campgroundId": park_id, "overall": 4, "text": TEXT}
        if await self.send_request(driver, "/reviews", review) == 201:
            self.accepted_review_ids.add(review["id"])

    async def hold_socket(self, driver):
        while True:
            try:
                self.sockets[driver] = await driver.open_live_socket(POSITION)
                await self.sockets[driver].wait_closed()
            except (WebSocketException, OSError):
                pass
            self.sockets.pop(driver, None)
            self.socket_drop_count += 1
            await asyncio.sleep(random.uniform(1, 5))

    async def simulate_driver(self, driver, seed):
        generator = random.Random(seed)
        while True:
            await asyncio.sleep(generator.uniform(0, 2 * MEAN_ACTION_INTERVAL_S))
            action = generator.choice(
                [self.request_reroute, self.request_reroute, self.post_review]
            )
            await action(driver, generator)

    def start_tasks(self):
        return [
            asyncio.create_task(coroutine)
            for seed, driver in enumerate(self.drivers)
            for coroutine in (self.hold_socket(driver), self.simulate_driver(driver, seed))
        ]

    def count_server_errors(self):
        return sum(count for status, count in self.status_counts.items() if status >= 500)


@pytest.fixture
async def fleet(deployment):
    deployment.execute_sql("TRUNCATE accounts_user, core_ratelimitcounter CASCADE")
    drivers = [await Driver(deployment, index).sign_in() for index in range(DRIVER_COUNT)]
    deployment.execute_sql("UPDATE accounts_user SET verified = true")
    parks = (await drivers[0].http.get("/campgrounds")).json()["results"]
    running_fleet = Fleet(drivers, [park["id"] for park in parks])
    tasks = running_fleet.start_tasks()
    yield running_fleet
    for task in tasks:
        task.cancel()
    await asyncio.gather(*(socket.close() for socket in list(running_fleet.sockets.values())))


async def test_fleet_sees_no_server_error(fleet):
    await asyncio.sleep(DURATION_S)

    percentiles_s = statistics.quantiles(fleet.route_durations_s, n=20)
    print(f"\nStatuses {dict(fleet.status_counts)}, dropped sockets {fleet.socket_drop_count}")
    print(f"Route median {percentiles_s[9] * 1000:.0f} ms, p95 {percentiles_s[18] * 1000:.0f} ms")
    assert (fleet.count_server_errors(), fleet.socket_drop_count) == (0, 0)


async def test_restarts_lose_no_accepted_write_and_recover_unaided(deployment, fleet):
    for process in (deployment.postgres, deployment.redis, deployment.worker):
        await asyncio.sleep(RECOVERY_S)
        await asyncio.to_thread(process.restart, DOWNTIME_S)
    await asyncio.sleep(RECOVERY_S)
    print(f"\nDuring the restarts: statuses {dict(fleet.status_counts)}")
    fleet.status_counts.clear()

    alert = {"id": str(uuid.uuid4()), "kind": "incident", **POSITION}
    await fleet.send_request(fleet.drivers[0], "/traffic", alert)
    events = await asyncio.wait_for(
        asyncio.gather(*(socket.recv() for socket in fleet.sockets.values())), 30
    )
    await asyncio.sleep(RECOVERY_S)

    accepted_ids = set(fleet.accepted_review_ids)
    stored_ids = {str(row[0]) for row in deployment.execute_sql("SELECT id FROM reviews_review")}
    assert accepted_ids <= stored_ids
    assert (len(events), fleet.count_server_errors()) == (DRIVER_COUNT, 0)
