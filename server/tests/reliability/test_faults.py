"""Each fault strikes during chat, swipe and join traffic on two servers."""

import time
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink

from tests.reliability.clients import SocketClient
from tests.reliability.cluster import create_plan
from tests.reliability.processes import wait_until

pytestmark = pytest.mark.cluster

WRITE_COUNT = 15
WRITE_INTERVAL_SECONDS = 0.1
OUTAGE_SECONDS = 1


class Traffic:
    def __init__(self, cluster):
        self.members = [cluster.sign_in_member(index % 2) for index in range(3)]
        self.strangers = [cluster.sign_in_member(index % 2) for index in range(WRITE_COUNT)]
        self.plan = create_plan(self.members[0])
        for member in self.members[1:]:
            self.join_plan(member)
        self.sockets = [SocketClient(member, self.plan["channelId"]) for member in self.members]
        self.texts = [
            [f"{sender_index}:{index}" for index in range(WRITE_COUNT)]
            for sender_index in range(len(self.members))
        ]

    def join_plan(self, member):
        member.send_request("POST", f"/plans/{self.plan['id']}/join")

    def like_member(self, member):
        body = {"toId": member.user_id, "action": "like"}
        self.members[0].send_request("POST", "/swipes", body)

    def run_with_outage(self, service):
        def write_all(write, values):
            for value in values:
                write(value)
                time.sleep(WRITE_INTERVAL_SECONDS)

        writes = [socket.send_text for socket in self.sockets] + [self.join_plan, self.like_member]
        values = [*self.texts, self.strangers, self.strangers]
        with ThreadPoolExecutor(len(writes)) as executor:
            results = executor.map(write_all, writes, values)
            wait_until(lambda: len(self.sockets[0].get_texts()) >= 5)
            service.kill()
            time.sleep(OUTAGE_SECONDS)
            service.start()
            list(results)


@pytest.fixture(scope="module", params=["server", "redis", "postgresql", "worker"])
def traffic(request, cluster):
    service = cluster.servers[0] if request.param == "server" else getattr(cluster, request.param)
    finished_traffic = Traffic(cluster)
    finished_traffic.run_with_outage(service)
    yield finished_traffic
    for socket in finished_traffic.sockets:
        socket.close()


def fetch_stored_texts(cluster, traffic):
    query = "SELECT text FROM chat_message WHERE channel_id = %s AND text <> '' ORDER BY sequence"
    return cluster.fetch_column(query, traffic.plan["channelId"])


def test_each_acknowledged_message_is_stored_once_in_order(cluster, traffic):
    stored_texts = fetch_stored_texts(cluster, traffic)

    texts_by_sender = [[text for text in stored_texts if text in sent] for sent in traffic.texts]
    assert texts_by_sender == traffic.texts


def test_clients_converge_on_the_stored_messages(cluster, traffic):
    expected = fetch_stored_texts(cluster, traffic)

    wait_until(lambda: all(len(socket.get_texts()) == len(expected) for socket in traffic.sockets))
    assert [socket.get_texts() for socket in traffic.sockets] == [expected] * 3


def test_each_acknowledged_swipe_is_stored_once(cluster, traffic):
    query = "SELECT to_user_id FROM discovery_swipe WHERE from_user_id = %s"

    target_ids = cluster.fetch_column(query, traffic.members[0].user_id)

    assert sorted(target_ids) == sorted(member.user_id for member in traffic.strangers)


def test_each_acknowledged_join_takes_one_seat(traffic):
    plan = traffic.members[0].send_request("GET", f"/plans/{traffic.plan['id']}")

    assert (plan["approvedCount"], len(plan["members"])) == (18, 18)


def test_both_servers_recover(cluster, traffic):
    urls = [f"http://127.0.0.1:{server.port}/health" for server in cluster.servers]

    assert [httpx.get(url, timeout=30).status_code for url in urls] == [200, 200]


def request_email_code(cluster):
    return httpx.post(
        f"http://127.0.0.1:{cluster.servers[0].port}/auth/email/code",
        json={"email": "ana@example.com"},
        headers={"X-Forwarded-Proto": "https"},
    )


def test_refused_smtp_is_reported_to_the_client(cluster):
    assert request_email_code(cluster).status_code == 503


def test_email_is_sent_once_smtp_accepts_again(cluster):
    request_email_code(cluster)
    smtp_server = Controller(Sink(), hostname="127.0.0.1", port=cluster.smtp_port)
    smtp_server.start()

    response = request_email_code(cluster)

    smtp_server.stop()
    assert response.status_code == 204
