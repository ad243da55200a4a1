"""Requests of the clone flow."""

from core.tests.helpers import create_client, upload_file


def send_consent(user, recording=b"consent", **overrides):
    upload_id = upload_file(user, recording, "voice_sample")
    body = {"name": "My voice", "has_consent": True, "consent_upload_id": upload_id}
    return create_client(user).post("/api/v1/voices", body | overrides)


def send_sample(user, voice_id, recording=b"sample", upload_id=None):
    body = {"upload_id": upload_id or upload_file(user, recording, "voice_sample")}
    return create_client(user).post(f"/api/v1/voices/{voice_id}/sample", body)


def fetch_voice(client, voice_id):
    return client.get(f"/api/v1/voices/{voice_id}").json()


def list_voice_names(client):
    return [voice["name"] for voice in client.get("/api/v1/voices").json()["results"]]
