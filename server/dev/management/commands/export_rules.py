import json
from typing import Any

from django.core.management.base import BaseCommand
from djangorestframework_camel_case.util import camelize

from posy.accounts.catalog import INTEREST_GROUPS, LANGUAGES, Vibe
from posy.common import limits


class Command(BaseCommand):
    help = "Print the input limits and profile catalog that the app shares with the server."

    def handle(self, *args: Any, **options: Any) -> None:
        rules = {
            "limits": {
                name.lower(): value for name, value in vars(limits).items() if name.isupper()
            },
            "interest_groups": INTEREST_GROUPS,
            "vibes": Vibe.values,
            "languages": LANGUAGES,
        }
        self.stdout.write(json.dumps(camelize(rules), indent=2, ensure_ascii=False))
