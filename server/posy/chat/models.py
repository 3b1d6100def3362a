from datetime import timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from posy.accounts.models import User
from posy.common.models import BaseModel
from posy.media.models import MediaFile

DELETED_CONTENT_RETENTION = timedelta(days=14)


class ChannelKind(models.TextChoices):
    DIRECT = "direct"
    GROUP = "group"


class MessageKind(models.TextChoices):
    TEXT = "text"
    PHOTO = "photo"
    VOICE = "voice"
    POLL = "poll"
    SPOT = "spot"
    ICE_BREAKER = "ice_breaker"
    PLAN = "plan"
    SYSTEM = "system"


class PollTopic(models.TextChoices):
    GENERAL = "general"
    TIME = "time"
    SPOT = "spot"


class Channel(BaseModel):
    """A direct or group chat. Every write locks this row, so its counters follow commit order."""

    kind = models.CharField(max_length=8, choices=ChannelKind)
    last_sequence = models.PositiveIntegerField(default=0)
    revision = models.PositiveIntegerField(default=0)
    last_activity_at = models.DateTimeField(default=timezone.now)
    read_only_at = models.DateTimeField(null=True)
    used_ice_breakers = ArrayField(models.PositiveSmallIntegerField(), default=list)

    # A group's copy of its Plan, which the plans app keeps current.
    plan_id = models.UUIDField(null=True)
    host = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="+", db_index=False
    )
    title = models.TextField(blank=True)
    category = models.CharField(max_length=16, blank=True)
    starts_at = models.DateTimeField(null=True)

    @property
    def is_read_only(self) -> bool:
        return self.read_only_at is not None and self.read_only_at <= timezone.now()


class ChannelMember(BaseModel):
    channel = models.ForeignKey(
        Channel, on_delete=models.CASCADE, related_name="members", db_index=False
    )
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="channel_memberships")
    last_read_sequence = models.PositiveIntegerField(default=0)
    is_muted = models.BooleanField(default=False)
    # Incremented when her cached copy of the history must be discarded.
    history_version = models.PositiveIntegerField(default=0)
    # Set when her access ends. She can still report the messages up to this sequence number.
    left_at_sequence = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["channel", "user"], name="one_membership_per_channel")
        ]


class Message(BaseModel):
    channel = models.ForeignKey(
        Channel, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    # Null after she deletes her account. In a system message, the member whom it names.
    sender = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="messages", db_index=False
    )
    client_id = models.UUIDField()
    sequence = models.PositiveIntegerField()
    revision = models.PositiveIntegerField()
    kind = models.CharField(max_length=16, choices=MessageKind)
    # The text, the poll's question or the spot's name.
    text = models.TextField(blank=True)
    # The other immutable values of the kind, such as a photo's size or a system message's key.
    content = models.JSONField(default=dict)
    media_file = models.ForeignKey(
        MediaFile, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    reply_to = models.ForeignKey("self", null=True, on_delete=models.SET_NULL, related_name="+")
    # Lets a page of history skip the reactions query.
    has_reactions = models.BooleanField(default=False)
    needs_review = models.BooleanField(default=False)
    removed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["channel", "sequence"], name="one_message_per_sequence"
            ),
            models.UniqueConstraint(
                fields=["channel", "revision"], name="one_message_per_revision"
            ),
            models.UniqueConstraint(
                fields=["sender", "client_id"], name="one_message_per_client_id"
            ),
        ]
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(needs_review=True),
                name="message_review_queue",
            )
        ]


class DeletedContent(BaseModel):
    """What a message held when its sender deleted it. Kept for DELETED_CONTENT_RETENTION."""

    message = models.OneToOneField(
        Message, on_delete=models.CASCADE, related_name="deleted_content"
    )
    text = models.TextField(blank=True)
    media_file = models.ForeignKey(
        MediaFile, null=True, on_delete=models.SET_NULL, related_name="+"
    )

    class Meta:
        indexes = [models.Index(fields=["created_at"], name="deleted_content_age")]


class Reaction(BaseModel):
    message = models.ForeignKey(
        Message, on_delete=models.CASCADE, related_name="reactions", db_index=False
    )
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="reactions")
    emoji = models.CharField(max_length=16)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["message", "user"], name="one_reaction_per_member")
        ]


class Poll(BaseModel):
    """The options and state of a poll message, whose `text` is the question."""

    message = models.OneToOneField(Message, on_delete=models.CASCADE, related_name="poll")
    topic = models.CharField(max_length=8, choices=PollTopic)
    # ISO 8601 instants for the topic `time`, otherwise the options' texts.
    options = ArrayField(models.TextField())
    closes_at = models.DateTimeField(null=True)
    applied_index = models.PositiveSmallIntegerField(null=True)

    @property
    def is_closed(self) -> bool:
        return self.closes_at is not None and self.closes_at <= timezone.now()


class Vote(BaseModel):
    poll = models.ForeignKey(Poll, on_delete=models.CASCADE, related_name="votes", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="votes")
    option_index = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["poll", "user"], name="one_vote_per_member")]


class PlaylistItem(BaseModel):
    channel = models.ForeignKey(Channel, on_delete=models.CASCADE, related_name="playlist_items")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="playlist_items")
    title = models.TextField()
    url = models.URLField(max_length=500)
