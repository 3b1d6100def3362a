from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from dev.demo import billing, chat, discovery, moderation, plans
from dev.demo.members import create_demo_members
from posy.accounts.models import User


class Command(BaseCommand):
    help = "Load the demo data if the database has no member."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.exists():
            return
        members = create_demo_members()
        for area in (discovery, plans, chat, billing, moderation):
            area.load_demo_data(members)
        self.stdout.write("Loaded the demo data.")
