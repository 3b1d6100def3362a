"""The documented start command with production settings, no proxy, and no backing service."""

import httpx
import psutil
import pytest

from tests.reliability.processes import build_production_environment, build_server

MEGABYTE = 1024 * 1024


@pytest.fixture(scope="module")
def server():
    service = build_server(build_production_environment(NUM_PROXIES="1")).start()
    yield service
    service.kill()


@pytest.fixture
def client(server):
    base_url = f"http://127.0.0.1:{server.port}"
    with httpx.Client(base_url=base_url, headers={"X-Forwarded-Proto": "https"}) as http_client:
        yield http_client


def generate_megabytes(count):
    return (bytes(MEGABYTE) for _ in range(count))


@pytest.mark.parametrize(
    "length_header", [{"Content-Length": str(100 * MEGABYTE)}, {}], ids=["declared", "chunked"]
)
def test_oversized_upload_is_refused_without_buffering(server, client, length_header):
    process = psutil.Process(server.process.pid)
    initial_bytes = process.memory_info().rss
    headers = {"Content-Type": "multipart/form-data; boundary=boundary", **length_header}

    response = client.post("/media", content=generate_megabytes(100), headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert process.memory_info().rss - initial_bytes < 30 * MEGABYTE


def test_oversized_json_body_is_refused(client):
    response = client.post("/auth/email/code", json={"email": "a" * 70_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_dev_route_does_not_exist(client):
    assert client.get("/dev/logins").status_code == 404


def test_health_reports_unreachable_services(client):
    response = client.get("/health", timeout=30)

    assert (response.status_code, response.json()) == (503, {"postgresql": False, "redis": False})
