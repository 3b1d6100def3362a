"""Validates an uploaded voice note, measures it and removes its tags."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from mutagen import MutagenError
from mutagen.mp4 import MP4
from mutagen.wave import WAVE

from posy.common import limits
from posy.common.errors import ApiError

DURATION_TOLERANCE_MS = 1000


@dataclass(frozen=True)
class ProcessedVoiceNote:
    audio: bytes
    duration_ms: int


def get_audio_content_type(header: bytes) -> str:
    return "audio/wav" if header.startswith(b"RIFF") else "audio/mp4"


def process_voice_note(source: IO[bytes]) -> ProcessedVoiceNote:
    content = source.read()
    container = WAVE if get_audio_content_type(content) == "audio/wav" else MP4
    buffer = BytesIO(content)
    try:
        audio = container(buffer)
        buffer.seek(0)
        audio.delete(buffer)
    except MutagenError as error:
        raise ApiError("unsupported_audio", "file is not MP4 or WAV audio.") from error

    duration_ms = round(audio.info.length * 1000) if audio.info else 0
    if duration_ms == 0:
        raise ApiError("unsupported_audio", "file has no audio track with a duration.")
    max_duration_ms = limits.VOICE_SECONDS * 1000 + DURATION_TOLERANCE_MS
    if duration_ms > max_duration_ms:
        raise ApiError("voice_too_long", f"duration_ms={duration_ms} exceeds {max_duration_ms}.")
    return ProcessedVoiceNote(audio=buffer.getvalue(), duration_ms=duration_ms)
