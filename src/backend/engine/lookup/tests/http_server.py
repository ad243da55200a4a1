"""A loopback HTTP server with canned responses."""

import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field

from engine.tests.loopback import SilentHandler, run_loopback_server


@dataclass
class CannedResponse:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    # Sends a header that never ends, one byte at a time.
    is_trickled: bool = False


class CannedHandler(SilentHandler):
    def do_GET(self):
        request_body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append((self.path, self.headers, request_body))
        response = self.server.responses.get(self.path, CannedResponse(status=404))
        with suppress(OSError):
            self.send_response(response.status)
            self.flush_headers()
            while response.is_trickled and not self.server.stop_event.wait(0.01):
                self.wfile.write(b"x")
            for name, value in response.headers.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(response.body)

    do_POST = do_GET


@contextmanager
def run_http_server():
    with run_loopback_server(CannedHandler) as server:
        server.responses = {}
        server.requests = []
        server.stop_event = threading.Event()
        try:
            yield server
        finally:
            server.stop_event.set()
