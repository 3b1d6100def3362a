from dev.demo.members import DemoMembers
from posy.accounts.models import User
from posy.discovery.models import SwipeAction
from posy.discovery.services import create_swipe

FREE_MEMBER_MATCHES = ("Noor", "Imani", "Yuki", "Zoe", "Ines", "Leila", "Clara")
FREE_MEMBER_LIKERS = ("Maya", "Adaeze", "Sofia", "Naomi")
PREMIUM_MEMBER_MATCHES = ("Maya", "Ruth", "Clara")
PREMIUM_MEMBER_LIKERS = ("Mei", "Thandi", "Hana", "Camila", "Folake", "Elena")
HOST_LIKERS = ("Bruna", "Salma")


def create_like(user: User, target: User) -> None:
    create_swipe(user=user, target_id=target.id, action=SwipeAction.LIKE)


def load_demo_data(members: DemoMembers) -> None:
    for user, match_names, liker_names in [
        (members.free, FREE_MEMBER_MATCHES, FREE_MEMBER_LIKERS),
        (members.premium, PREMIUM_MEMBER_MATCHES, PREMIUM_MEMBER_LIKERS),
        (members.host, (), HOST_LIKERS),
    ]:
        for name in (*match_names, *liker_names):
            create_like(members.get_by_name(name), user)
        for name in match_names:
            create_like(user, members.get_by_name(name))
