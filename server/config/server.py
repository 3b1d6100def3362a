"""Serves HTTP and WebSocket with Daphne: `python -m config.server [--bind HOST] [--port N]`.

Unlike the `daphne` command, this bounds request bodies and logs no query strings, which hold
WebSocket tokens and media signatures.
"""

import argparse
import gc
import os

from daphne.endpoints import build_endpoint_description_strings
from daphne.server import Server
from twisted.internet import reactor
from twisted.internet.endpoints import serverFromString

from config.bounded_http import BoundedHTTPFactory
from config.prepared_websocket import PreparedWebSocketProtocol
from posy.common.limits import JSON_BYTES

LISTEN_BACKLOG = 1024
# Daphne passes a request body to Django in chunks of this size, one ASGI message each.
BODY_CHUNK_BYTES = 1024 * 1024
# At the default of 700 allocations, the collector runs several times in each request.
GC_ALLOCATION_THRESHOLD = 20_000


class BoundedServer(Server):
    def __init__(self, *, host: str, port: int, signal_handlers: bool = True) -> None:
        from config.asgi import application

        [endpoint] = build_endpoint_description_strings(host=host, port=port)
        super().__init__(
            application,
            endpoints=[endpoint],
            signal_handlers=signal_handlers,
            websocket_max_message_size=JSON_BYTES,
            websocket_max_frame_size=JSON_BYTES,
            request_buffer_size=BODY_CHUNK_BYTES,
            ready_callable=lambda: reactor.callWhenRunning(self.listen_on_endpoint, endpoint),
            server_name="",
        )
        # `Server.run` would attach its own, unbounded, factory to these endpoints.
        self.endpoints = []

    def listen_on_endpoint(self, endpoint: str) -> None:
        self.ws_factory.protocol = PreparedWebSocketProtocol
        # An oversized WebSocket message then gets close code 1009, not a dropped connection.
        self.ws_factory.setProtocolOptions(failByDrop=False)
        server_endpoint = serverFromString(reactor, f"{endpoint}:backlog={LISTEN_BACKLOG}")
        listener = server_endpoint.listen(BoundedHTTPFactory(self))
        listener.addCallbacks(self.listen_success, self.listen_error)


def run_server() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--bind", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=os.environ.get("PORT", "8000"))
    arguments = parser.parse_args()
    # Settings read the port from the environment.
    os.environ["PORT"] = str(arguments.port)
    server = BoundedServer(host=arguments.bind, port=arguments.port)
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    server.run()
    if not server.listening_addresses:
        raise SystemExit(f"Cannot listen on {arguments.bind}:{arguments.port}.")


if __name__ == "__main__":
    run_server()
