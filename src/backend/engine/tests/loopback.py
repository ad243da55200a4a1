"""Runs an HTTP server on a free loopback port for the duration of a test."""

import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class SilentHandler(BaseHTTPRequestHandler):
    def log_message(self, *args):
        pass


@contextmanager
def run_loopback_server(handler_class):
    with ThreadingHTTPServer(("127.0.0.1", 0), handler_class) as server:
        server.address = f"127.0.0.1:{server.server_port}"
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
