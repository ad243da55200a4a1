import gzip
import socket

import pytest

from engine.errors import EngineError
from engine.lookup.fetching import MAX_PAGE_SIZE_BYTES
from engine.lookup.product import look_up_product
from engine.lookup.tests.http_server import CannedResponse, run_http_server

PAGE = CannedResponse(b'<meta property="og:title" content="Nova Lamp">')
PUBLIC_IP = "93.184.215.14"


@pytest.fixture
def server():
    with run_http_server() as http_server:
        http_server.responses["/lamp"] = PAGE
        yield http_server


@pytest.fixture(autouse=True)
def dns_answers(monkeypatch):
    """Replace the resolver. Each query for a host takes the next address of its list."""
    answers = {}

    def resolve_host(host, port, *args, **kwargs):
        ip = answers[host].pop(0) if host in answers else host
        family = socket.AF_INET6 if ":" in ip else socket.AF_INET
        return [(family, socket.SOCK_STREAM, 6, "", (ip, port))]

    monkeypatch.setattr(socket, "getaddrinfo", resolve_host)
    return answers


@pytest.fixture(autouse=True)
def requested_hosts(monkeypatch, server):
    """Record the host of each connection, and connect to the loopback server instead."""
    hosts = []

    def create_connection(address, *args, **kwargs):
        hosts.append(address[0])
        return socket.create_connection(("127.0.0.1", server.server_port))

    monkeypatch.setattr("urllib3.util.connection.create_connection", create_connection)
    return hosts


def look_up_response(server, response, **options):
    server.responses["/start"] = response
    return look_up_product(f"http://{server.address}/start", [server.address], **options)


def build_redirect(location, **headers):
    return CannedResponse(status=302, headers={"Location": location, **headers})


@pytest.mark.parametrize(
    "ip",
    ["127.0.0.1", "10.0.0.5", "169.254.0.5", "100.64.0.5", "::1", "::ffff:10.0.0.5", "fd00::5"],
)
def test_host_with_a_non_public_address_is_refused(dns_answers, requested_hosts, ip):
    dns_answers["shop.example.com"] = [ip]

    with pytest.raises(EngineError, match="InvalidIPAddress"):
        look_up_product("http://shop.example.com/lamp")

    assert requested_hosts == []


def test_connection_goes_to_the_address_that_was_checked(dns_answers, requested_hosts):
    dns_answers["shop.example.com"] = [PUBLIC_IP, "10.0.0.5"]

    look_up_product("http://shop.example.com/lamp")

    assert requested_hosts == [PUBLIC_IP]


def test_proxy_in_the_environment_is_ignored(monkeypatch, dns_answers, requested_hosts):
    monkeypatch.setenv("http_proxy", "http://proxy.example.com")
    dns_answers["shop.example.com"] = [PUBLIC_IP]

    look_up_product("http://shop.example.com/lamp")

    assert requested_hosts == [PUBLIC_IP]


@pytest.mark.parametrize("location", ["http://internal.example.com/lamp", "file:///lamp.html"])
def test_redirect_target_is_checked(server, dns_answers, requested_hosts, location):
    dns_answers["internal.example.com"] = ["10.0.0.5"]

    with pytest.raises(EngineError, match="lookup_failed"):
        look_up_response(server, build_redirect(location))

    assert requested_hosts == ["127.0.0.1"]


def test_exemption_covers_one_port_only(server):
    with pytest.raises(EngineError, match="InvalidIPAddress"):
        look_up_product(f"http://{server.address}/lamp", ["127.0.0.1:1"])


def test_source_url_is_the_redirect_target(server):
    page = look_up_response(server, build_redirect("/lamp"))

    assert page.source_url == f"http://{server.address}/lamp"


def test_cookie_set_by_a_redirect_is_sent_back(server):
    look_up_response(server, build_redirect("/lamp", **{"Set-Cookie": "region=us"}))

    _, headers, _ = server.requests[-1]
    assert headers["Cookie"] == "region=us"


def test_link_without_a_scheme_reaches_an_http_only_shop(server):
    page = look_up_product(f"{server.address}/lamp", [server.address])

    assert page.name == "Nova Lamp"


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (build_redirect("/start"), "redirects more than"),
        (CannedResponse(PAGE.body, status=403), "status 403"),
        (CannedResponse(PAGE.body, headers={"Content-Type": "image/png"}), "not HTML"),
    ],
)
def test_response_that_is_no_page_fails(server, response, expected_message):
    with pytest.raises(EngineError, match=expected_message):
        look_up_response(server, response)


def test_size_limit_applies_after_decompression(server):
    body = gzip.compress(PAGE.body + b" " * MAX_PAGE_SIZE_BYTES)

    with pytest.raises(EngineError, match="exceeds"):
        look_up_response(server, CannedResponse(body, headers={"Content-Encoding": "gzip"}))


def test_server_that_trickles_bytes_times_out(server):
    with pytest.raises(EngineError, match="lookup_failed"):
        look_up_response(server, CannedResponse(is_trickled=True), timeout_sec=0.2)
