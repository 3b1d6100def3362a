from base64 import b32encode
from getpass import getpass
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from posy.moderation.services.moderators import create_moderator


class Command(BaseCommand):
    help = "Creates a console account and prints the secret for her authenticator app."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument("--name", required=True)

    def handle(self, *args: Any, email: str, name: str, **options: Any) -> None:
        password = getpass("Password: ")
        if password != getpass("Password (again): "):
            raise CommandError("The two passwords differ.")
        try:
            validate_password(password)
            device = create_moderator(email=email, name=name, password=password)
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error

        self.stdout.write(f"Created {device.user.email}. Add this key to her authenticator app:")
        self.stdout.write(b32encode(device.bin_key).decode())
        self.stdout.write(device.config_url)
