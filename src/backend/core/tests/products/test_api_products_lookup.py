import pytest

from core.tests.helpers import get_error
from engine.lookup.tests.http_server import CannedResponse, run_http_server

PAGE = """<html><head>
<meta property="og:title" content="Trail Bottle">
<meta property="og:description" content="A steel water bottle for long hikes.">
<meta property="og:image" content="https://example.com/bottle.jpg">
</head></html>"""


@pytest.fixture
def shop_address():
    with run_http_server() as server:
        server.responses["/bottle.html"] = CannedResponse(PAGE.encode())
        yield server.address


def request_lookup(client, address):
    return client.post("/api/v1/products/lookup", {"url": f"http://{address}/bottle.html"})


def test_lookup_reads_open_graph_tags(client, settings, shop_address):
    settings.LOOKUP_ALLOWED_ADDRESSES = [shop_address]

    page = request_lookup(client, shop_address).json()

    assert (page["name"], page["image_url"]) == ("Trail Bottle", "https://example.com/bottle.jpg")


def test_lookup_refuses_a_loopback_address(client, shop_address):
    assert get_error(request_lookup(client, shop_address)) == (422, "lookup_failed")
