"""One simulated phone, as a TLS-terminating proxy would present it to an API process."""

import json

import httpx
from websockets.asyncio.client import connect

from traffic.events import get_cell_topic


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
