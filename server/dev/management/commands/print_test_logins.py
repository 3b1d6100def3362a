from typing import Any

from django.core.management.base import BaseCommand

from dev.demo.members import TEST_LOGINS
from dev.demo.moderation import MODERATOR_EMAIL, MODERATOR_PASSWORD


class Command(BaseCommand):
    help = "Print the demo data's test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write("Test logins (the inbox receives each sign-in code):")
        for login in TEST_LOGINS:
            self.stdout.write(f"  {login['label']:<12} {login['email']}")
        self.stdout.write(
            f"  {'Moderator':<12} {MODERATOR_EMAIL}, password {MODERATOR_PASSWORD},"
            " authenticator code beside the preview"
        )
