import json
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from posy.accounts.tests.identity_tokens import CLIENT_ID, KEY_SET


class ProviderHandler(BaseHTTPRequestHandler):
    """Serves the key set, and Apple's token and revocation endpoints."""

    def do_GET(self):
        if self.path == "/keys":
            self.send_json(KEY_SET)
        else:
            self.send_error(503)

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.forms[self.path] = dict(parse_qsl(body.decode()))
        self.send_json({"refresh_token": "apple-refresh-token"})

    def send_json(self, body):
        self.send_response(200)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@pytest.fixture
def provider_server(settings):
    server = HTTPServer(("127.0.0.1", 0), ProviderHandler)
    server.forms = {}
    server.apple_key = ec.generate_private_key(ec.SECP256R1())
    settings.APPLE_AUTH_URL = f"http://127.0.0.1:{server.server_port}"
    settings.APPLE_JWKS_URL = settings.GOOGLE_JWKS_URL = f"{settings.APPLE_AUTH_URL}/keys"
    settings.APPLE_CLIENT_IDS = settings.GOOGLE_CLIENT_IDS = [CLIENT_ID]
    settings.APPLE_TEAM_ID = "TEAM"
    settings.APPLE_KEY_ID = "KEY"
    settings.APPLE_PRIVATE_KEY = server.apple_key.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    ).decode()
    threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield server
    server.shutdown()
    server.server_close()
