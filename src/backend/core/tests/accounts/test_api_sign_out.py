from core.tests.helpers import create_client


def test_sign_out_revokes_the_token(client):
    client.post("/api/v1/auth/signout")

    assert client.get("/api/v1/account").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(user, client):
    other_device = create_client(user)

    client.post("/api/v1/auth/signout")

    assert other_device.get("/api/v1/account").status_code == 200
