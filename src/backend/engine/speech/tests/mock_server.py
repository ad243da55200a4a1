"""A loopback mock of an OpenAI-compatible speech server."""

import json
from contextlib import contextmanager
from email import message_from_bytes

from engine.speech.tests.recordings import encode_wav, speak_text
from engine.tests.loopback import SilentHandler, run_loopback_server


class SpeechHandler(SilentHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.authorization = self.headers["Authorization"]
        if self.path == "/v1/audio/speech":
            request = json.loads(body)
            self.server.speech_requests.append(request)
            self.send_body(200, encode_wav(speak_text(request["input"]).samples))
        elif self.path == "/v1/audio/voices":
            header = f"Content-Type: {self.headers['Content-Type']}\r\n\r\n".encode()
            fields = {
                part.get_param("name", header="Content-Disposition"): part.get_payload(decode=True)
                for part in message_from_bytes(header + body).get_payload()
            }
            self.server.voices[fields["name"].decode()] = fields
            self.send_body(200)
        else:
            self.send_body(404)

    def do_DELETE(self):
        name = self.path.removeprefix("/v1/audio/voices/")
        is_deleted = not self.server.forced_response and self.server.voices.pop(name, None)
        self.send_body(200 if is_deleted else 404)

    def send_body(self, status, body=b""):
        status, body = self.server.forced_response or (status, body)
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body)


@contextmanager
def run_speech_server():
    with run_loopback_server(SpeechHandler) as server:
        server.url = f"http://{server.address}"
        server.speech_requests = []
        server.voices = {}
        # A (status, body) pair that replaces every response.
        server.forced_response = None
        yield server
