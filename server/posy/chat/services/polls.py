from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework import serializers

from posy.accounts.models import User
from posy.chat.audience import Audience, check_writable
from posy.chat.models import Channel, Poll, PollTopic, Vote
from posy.chat.presenters import Payload
from posy.chat.selectors import prefetch_message_details
from posy.chat.services.delivery import save_message_change
from posy.chat.services.editing import lock_message_for_user
from posy.common.errors import ApiError, NotFoundError


@dataclass(frozen=True)
class PollResult:
    """The winning option: `starts_at` for the topic `time`, `text` for the topic `spot`."""

    topic: str
    text: str
    starts_at: datetime | None


def build_poll(channel: Channel, fields: Mapping[str, Any]) -> Poll:
    """Return an unsaved poll from the `fields` that `PollInputSerializer` validated."""
    topic, closes_at = fields["topic"], fields.get("closes_at")
    if topic != PollTopic.GENERAL and channel.starts_at is None:
        raise ApiError("kind_not_allowed", f"A group without a meetup does not take topic={topic}.")

    instants = [closes_at] if closes_at else []
    if topic == PollTopic.TIME:
        instants += [option["starts_at"] for option in fields["options"]]
        format_instant = serializers.DateTimeField().to_representation
        options = [format_instant(option["starts_at"]) for option in fields["options"]]
    else:
        options = [option["text"] for option in fields["options"]]
    if any(instant <= timezone.now() for instant in instants):
        detail = "poll: closesAt and each startsAt must be in the future."
        raise ApiError("invalid_input", detail, fields={"poll": "in_past"})
    return Poll(topic=topic, options=options, closes_at=closes_at)


@transaction.atomic
def set_vote(*, user: User, poll_id: UUID, option_index: int) -> Payload:
    audience, message = lock_message_for_user(user, poll__id=poll_id)
    poll = message.poll
    check_writable(audience.channel)
    if poll.is_closed:
        raise ApiError("poll_closed", f"poll_id={poll_id} closed at {poll.closes_at}.", status=409)
    if option_index >= len(poll.options):
        detail = f"option_index={option_index} is not below option_count={len(poll.options)}."
        raise ApiError("invalid_input", detail, fields={"option_index": "max_value"})
    Vote.objects.bulk_create(
        [Vote(poll=poll, user=user, option_index=option_index)],
        update_conflicts=True,
        unique_fields=["poll", "user"],
        update_fields=["option_index"],
    )
    return save_message_change(audience, message)[user.id]


def get_winning_index(poll: Poll) -> int:
    leaders = Counter(vote.option_index for vote in poll.votes.all()).most_common(2)
    if not leaders:
        raise ApiError("poll_has_no_votes", f"poll_id={poll.id} has no votes.", status=409)
    if len(leaders) == 2 and leaders[0][1] == leaders[1][1]:
        raise ApiError("poll_tied", f"poll_id={poll.id} has no single winner.", status=409)
    return leaders[0][0]


def close_plan_poll(*, audience: Audience, poll_id: UUID) -> PollResult:
    """Close a `time` or `spot` poll and return its winner. The caller authorizes the host."""
    channel_id = audience.channel.id
    poll = Poll.objects.filter(id=poll_id).select_related("message__sender").first()
    if poll is None or poll.message.channel_id != channel_id or poll.topic == PollTopic.GENERAL:
        raise NotFoundError(f"poll_id={poll_id} is not a plan poll of channel_id={channel_id}.")
    if poll.applied_index is None:
        prefetch_message_details([poll.message])
        poll.applied_index = get_winning_index(poll)
        if not poll.is_closed:
            poll.closes_at = timezone.now()
        poll.save(update_fields=["applied_index", "closes_at"])
        save_message_change(audience, poll.message)

    winner = poll.options[poll.applied_index]
    if poll.topic == PollTopic.TIME:
        return PollResult(poll.topic, "", datetime.fromisoformat(winner))
    return PollResult(poll.topic, winner, None)
