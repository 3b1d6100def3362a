import json
import random
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from django.utils import timezone
from django.utils.text import slugify

from dev.member_factory import LISBON_LAT, LISBON_LNG, create_member
from posy.accounts.models import User, UserState
from posy.common.geo import round_coordinate

TEST_LOGINS = [
    {"role": "free", "label": "Free member", "first_name": "Amara", "email": "amara@example.com"},
    {"role": "premium", "label": "Premium", "first_name": "Priya", "email": "priya@example.com"},
    {"role": "host", "label": "Host", "first_name": "Clara", "email": "clara@example.com"},
    {
        "role": "pending",
        "label": "In review",
        "first_name": "Samira",
        "email": "samira@example.com",
    },
]


@dataclass(frozen=True)
class DemoMembers:
    free: User
    premium: User
    host: User
    pending: User
    others: list[User]

    def get_by_name(self, first_name: str) -> User:
        members = [self.free, self.premium, self.host, self.pending, *self.others]
        return next(member for member in members if member.first_name == first_name)


def create_demo_members() -> DemoMembers:
    generator = random.Random(1)
    roles = {login["first_name"]: login["role"] for login in TEST_LOGINS}
    members_by_role = {}
    others = []
    for profile in json.loads((Path(__file__).parent / "members.json").read_text("utf-8")):
        role = roles.get(profile["first_name"])
        verified_at = timezone.now() - timedelta(days=generator.randint(10, 120))
        # The Tagus lies to the south and east, so members spread north and west.
        offset_scale = 0 if role else 1
        member = create_member(
            **profile,
            email=f"{slugify(profile['first_name'])}@example.com",
            state=UserState.PENDING_REVIEW if role == "pending" else UserState.VERIFIED,
            verified_at=None if role == "pending" else verified_at,
            is_premium=role == "premium",
            lat=round_coordinate(LISBON_LAT + offset_scale * generator.uniform(-0.01, 0.07)),
            lng=round_coordinate(LISBON_LNG + offset_scale * generator.uniform(-0.10, 0.02)),
        )
        if role:
            members_by_role[role] = member
        else:
            others.append(member)
    return DemoMembers(**members_by_role, others=others)
