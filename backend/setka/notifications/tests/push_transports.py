"""In-memory replacements for the network below aioapns, httpx and google-auth."""

import asyncio
import json
from types import SimpleNamespace

import httpx
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded


class MockApnsTransport(asyncio.Transport):
    def __init__(self):
        super().__init__()
        self.requests = []
        self.status, self.reason = 200, None
        self.is_reachable = True

    async def create_connection(self, protocol_factory):
        if not self.is_reachable:
            raise ConnectionRefusedError
        self.server = H2Connection(H2Configuration(client_side=False, header_encoding="ascii"))
        self.server.initiate_connection()
        self.protocol = protocol_factory()
        self.protocol.connection_made(self)
        return self.protocol

    def write(self, data):
        for event in self.server.receive_data(data):
            match event:
                case RequestReceived():
                    self.requests.append(SimpleNamespace(headers=dict(event.headers)))
                case DataReceived():
                    self.requests[-1].payload = json.loads(event.data)
                case StreamEnded():
                    self.send_response(event.stream_id)
        if response := self.server.data_to_send():
            asyncio.get_running_loop().call_soon(self.protocol.data_received, response)

    def send_response(self, stream_id):
        headers = [(":status", str(self.status)), ("apns-id", self.requests[-1].headers["apns-id"])]
        self.server.send_headers(stream_id, headers, end_stream=self.reason is None)
        if self.reason is not None:
            self.server.send_data(stream_id, json.dumps({"reason": self.reason}).encode(), end_stream=True)

    def close(self):
        self.protocol.connection_lost(None)


class MockFcmTransport(httpx.BaseTransport):
    def __init__(self):
        self.requests = []
        self.token_requests = []
        self.token_status = 200
        self.response = httpx.Response(200, json={"name": "projects/setka-test/messages/1"})

    @property
    def messages(self):
        return [json.loads(request.content)["message"] for request in self.requests]

    def handle_request(self, request):
        self.requests.append(request)
        if isinstance(self.response, Exception):
            raise self.response
        return self.response

    def handle_token_request(self, **request):
        self.token_requests.append(request)
        body = (
            {"access_token": "oauth-token", "expires_in": 3600}
            if self.token_status == 200
            else {"error": "invalid_grant"}
        )
        return SimpleNamespace(status=self.token_status, headers={}, data=json.dumps(body).encode())


def build_fcm_error(status, error_code, headers=None):
    details = [{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": error_code}]
    return httpx.Response(status, json={"error": {"code": status, "details": details}}, headers=headers)
