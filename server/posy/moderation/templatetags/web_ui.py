from datetime import datetime
from typing import Any
from uuid import UUID

from django import template
from django.conf import settings
from django.templatetags.static import static
from django.utils import timezone
from django.utils.html import format_html
from django.utils.timesince import timesince

from posy.media.signing import get_media_url

register = template.Library()


@register.simple_tag(name="icon")
def render_icon(name: str) -> str:
    return format_html(
        '<svg class="icon" aria-hidden="true"><use href="{}#{}"></use></svg>',
        static("moderation/icons.svg"),
        name,
    )


@register.simple_tag(name="support_link")
def render_support_link() -> str:
    return format_html('<a href="mailto:{0}">{0}</a>', settings.SUPPORT_EMAIL)


@register.filter(name="media_url")
def format_media_url(media_id: UUID | str, variant: str) -> str:
    return get_media_url(UUID(str(media_id)), variant)


@register.filter(name="elapsed")
def format_elapsed_time(start: datetime) -> str:
    if (timezone.now() - start).total_seconds() < 60:
        return "under a minute"
    return timesince(start, depth=1)


@register.filter(name="timestamp")
def format_timestamp(value: datetime | str) -> str:
    """`value` is a string in evidence, which is stored as JSON."""
    instant = datetime.fromisoformat(value) if isinstance(value, str) else value
    return f"{instant.day} {instant:%b %Y, %H:%M} UTC"


@register.filter(name="humanize_key")
def humanize_key(key: Any) -> str:
    return str(key).replace("_", " ").capitalize()
