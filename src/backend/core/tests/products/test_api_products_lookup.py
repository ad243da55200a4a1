import threading
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pytest

from core.tests.helpers import get_error

PAGE = """<html><head>
<meta property="og:title" content="Trail Bottle">
<meta property="og:description" content="A steel water bottle for long hikes.">
<meta property="og:image" content="https://example.com/bottle.jpg">
</head></html>"""


@pytest.fixture
def shop_address(tmp_path):
    (tmp_path / "bottle.html").write_text(PAGE)
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield f"127.0.0.1:{server.server_port}"
        server.shutdown()


def look_up(client, address):
    return client.post("/api/v1/products/lookup", {"url": f"http://{address}/bottle.html"})


def test_lookup_reads_open_graph_tags(client, settings, shop_address):
    settings.LOOKUP_ALLOWED_ADDRESSES = [shop_address]

    page = look_up(client, shop_address).json()

    assert (page["name"], page["image_url"]) == ("Trail Bottle", "https://example.com/bottle.jpg")


def test_lookup_refuses_a_loopback_address(client, shop_address):
    assert get_error(look_up(client, shop_address)) == (422, "lookup_failed")
