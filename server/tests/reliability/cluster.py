"""Two production servers and a worker on a PostgreSQL and a Redis of their own."""

import json
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import psycopg

from tests.reliability import processes
from tests.reliability.clients import HttpClient

CREATE_MEMBERS = """
import json
from posy.accounts.authentication import create_session_token
from posy.accounts.tests.factories import UserFactory
users = UserFactory.create_batch(150, email=None)
print(json.dumps([[str(user.id), create_session_token(user=user)] for user in users]))
"""


class Cluster(ExitStack):
    def start(self):
        data_directory = Path(self.enter_context(TemporaryDirectory()))
        self.postgresql = self.start_service(processes.build_postgresql(data_directory))
        self.redis = self.start_service(processes.build_redis())
        self.smtp_port = processes.find_free_port()
        self.database_url = f"postgres://posy@127.0.0.1:{self.postgresql.port}/postgres"
        environment = processes.build_production_environment(
            DATABASE_URL=self.database_url,
            REDIS_URL=f"redis://127.0.0.1:{self.redis.port}/0",
            MEDIA_ROOT=self.enter_context(TemporaryDirectory()),
            EMAIL_HOST="127.0.0.1",
            EMAIL_PORT=str(self.smtp_port),
            EMAIL_USE_TLS="false",
            NUM_PROXIES="1",
        )
        processes.run_manage(environment, "migrate").check_returncode()
        seeding = processes.run_manage(environment, "shell", "-v0", "-c", CREATE_MEMBERS)
        self.unused_members = json.loads(seeding.stdout)
        self.worker = self.start_service(processes.build_worker(environment))
        self.servers = [self.start_service(processes.build_server(environment)) for _ in range(2)]

    def start_service(self, service):
        self.callback(service.start().kill)
        return service

    def sign_in_member(self, server_index=0):
        """Return the client of an unused member, who prefers the server `server_index`."""
        user_id, token = self.unused_members.pop()
        ports = [self.servers[server_index].port, self.servers[1 - server_index].port]
        client = HttpClient(token, ports)
        client.user_id = user_id
        return client

    def fetch_column(self, query, *parameters):
        with psycopg.connect(self.database_url) as connection:
            return [str(row[0]) for row in connection.execute(query, parameters)]


def create_plan(host):
    plan = {
        "clientId": str(uuid4()),
        "title": "Coffee",
        "category": "coffee",
        "areaName": "Alfama",
        "startsAt": (datetime.now(UTC) + timedelta(days=2)).isoformat(),
        "capacity": 20,
        "autoApprove": True,
    }
    return host.send_request("POST", "/plans", plan)
