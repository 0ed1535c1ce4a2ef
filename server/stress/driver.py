"""One simulated phone, as a TLS-terminating proxy would present it to an API process."""

import asyncio
import hashlib
import json
import uuid

import httpx
from websockets.asyncio.client import connect

from tests.api.records import RV, TEXT, build_photo_file, build_trip
from traffic.events import get_cell_topic

POLL_COUNT = 240


class Driver:
    def __init__(self, deployment, index):
        self.deployment, self.email = deployment, f"driver-{index}@example.com"
        self.port = deployment.api_ports[index % 2]
        headers = {
            "X-Forwarded-Proto": "https",
            "X-Forwarded-For": f"127.1.{index // 250}.{index % 250 + 1}",
        }
        self.http = httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{self.port}",
            headers=headers,
            timeout=60,
            trust_env=False,
            limits=httpx.Limits(max_keepalive_connections=0),
        )

    async def sign_in(self):
        """Request the code from the other API process, and verify it on this one."""
        other_port = next(port for port in self.deployment.api_ports if port != self.port)
        await self.http.post(f"http://127.0.0.1:{other_port}/auth/code", json={"email": self.email})
        body = {"email": self.email, "code": self.deployment.codes_by_email[self.email]}
        self.tokens = (await self.http.post("/auth/verify", json=body)).json()
        self.http.headers["Authorization"] = f"Bearer {self.tokens['accessToken']}"
        return self

    async def open_live_socket(self, position):
        socket = await connect(f"ws://127.0.0.1:{self.port}/live", proxy=None)
        topic = get_cell_topic(position["lat"], position["lng"])
        for message in ({"accessToken": self.tokens["accessToken"]}, {"topics": [topic]}):
            await socket.send(json.dumps(message))
            await socket.recv()
        return socket

    async def poll_until(self, url, is_done):
        for _ in range(POLL_COUNT):
            body = (await self.http.get(url)).json()
            if is_done(body):
                return body
            await asyncio.sleep(0.5)
        raise TimeoutError(f"{url} did not reach the expected state: {body}")

    async def request_pack(self):
        """Save an RV and a trip, and return the id of the trip's queued pack."""
        await self.http.post("/rvs", json=RV)
        trip = (await self.http.put(f"/trips/{uuid.uuid4()}", json=build_trip(0))).json()
        return (await self.http.post("/packs", json={"tripId": trip["id"]})).json()["id"]

    async def wait_for_pack(self, pack_id):
        return await self.poll_until(f"/packs/{pack_id}", lambda pack: pack["state"] != "queued")

    async def is_first_chunk_intact(self, pack):
        section = pack["manifest"]["sections"][0]
        chunk_end = section["offset"] + min(section["length"], pack["manifest"]["chunkSizeBytes"])
        redirect = await self.http.get(f"/packs/{pack['id']}/file")
        headers = {"Range": f"bytes={section['offset']}-{chunk_end - 1}"}
        chunk = httpx.get(redirect.headers["Location"], headers=headers, trust_env=False)
        return hashlib.sha256(chunk.content).hexdigest() == section["chunkHashes"][0]

    async def publish_photo(self):
        """Post a review with a photo, and return the photo's path once it is processed."""
        park_id = (await self.http.get("/campgrounds")).json()["results"][0]["id"]
        review = {"id": str(uuid.uuid4()), "campgroundId": park_id, "overall": 4, "text": TEXT}
        await self.http.post("/reviews", json=review)
        files, data = {"file": build_photo_file()}, {"id": str(uuid.uuid4())}
        await self.http.post(f"/reviews/{review['id']}/photos", data=data, files=files)
        park = await self.poll_until(f"/campgrounds/{park_id}", lambda body: body["photos"])
        return park["photos"][0]["path"]
