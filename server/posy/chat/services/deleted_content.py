"""The hidden copy of a message that its sender deleted, which only a report can disclose."""

from django.db import transaction
from django.db.models import QuerySet

from posy.chat.models import DeletedContent, Message
from posy.chat.selectors import get_message_summary
from posy.media.services import copy_media_files, delete_media_files


def retain_content(message: Message) -> None:
    content = DeletedContent(message=message, text=get_message_summary(message))
    if media_id := message.media_file_id:
        # The copy has a new id, so the signed URLs that recipients hold stop working.
        content.media_file = copy_media_files(media_ids=[media_id])[media_id]
    content.save()


@transaction.atomic
def purge_contents(contents: QuerySet[DeletedContent]) -> None:
    media_ids = contents.filter(media_file__isnull=False).values_list("media_file_id", flat=True)
    delete_media_files(media_ids=media_ids)
    contents.delete()
