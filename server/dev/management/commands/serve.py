from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.utils import autoreload

from config.server import BoundedServer


class Command(BaseCommand):
    help = "Run the production server, and restart it when a source file changes."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--bind", required=True)
        parser.add_argument("--port", type=int, required=True)

    def handle(self, *args: Any, bind: str, port: int, **options: Any) -> None:
        autoreload.run_with_reloader(
            lambda: BoundedServer(host=bind, port=port, signal_handlers=False).run()
        )
