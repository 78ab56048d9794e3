from contextlib import asynccontextmanager

from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 20


async def run_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


class SocketClient(WebsocketCommunicator):
    async def receive_event(self):
        return await self.receive_json_from(TIMEOUT_SECONDS)

    async def receive_close_code(self):
        """Discard events until the server closes the socket."""
        while (output := await self.receive_output(TIMEOUT_SECONDS))["type"] != "websocket.close":
            pass
        return output["code"]

    async def send_token(self, access_token):
        await self.send_json_to({"type": "authenticate", "accessToken": access_token})


@asynccontextmanager
async def open_socket(access_token=None):
    socket = SocketClient(application, "/ws/updates")
    assert await socket.connect(TIMEOUT_SECONDS) == (True, None)
    if access_token is not None:
        await socket.send_token(access_token)
        assert await socket.receive_event() == {"type": "authenticated"}
    yield socket
    await socket.disconnect(timeout=TIMEOUT_SECONDS)
