"""Measures an uploaded voice note by decoding it, and copies its audio into a tag-free file."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

import av
from av.container import InputContainer, OutputContainer

from posy.common import limits
from posy.common.errors import ApiError

DURATION_TOLERANCE_MS = 1000
MAX_DURATION_MS = limits.VOICE_SECONDS * 1000 + DURATION_TOLERANCE_MS
# The codecs that both iOS and Android play.
ACCEPTED_CODECS = ("aac", "pcm_s16le", "pcm_u8")
# Without this flag, FFmpeg adds a tag with its own version.
MUXER_OPTIONS = {"fflags": "bitexact"}


@dataclass(frozen=True)
class ProcessedVoiceNote:
    audio: bytes
    duration_ms: int


def detect_container_format(content: bytes) -> str:
    return "wav" if content.startswith(b"RIFF") else "mp4"


def process_voice_note(source: IO[bytes]) -> ProcessedVoiceNote:
    content = source.read()
    # An explicit format keeps FFmpeg from trying its other demuxers on untrusted bytes.
    container_format = detect_container_format(content)
    output = BytesIO()
    try:
        with (
            av.open(BytesIO(content), "r", container_format) as original,
            av.open(output, "w", container_format, options=MUXER_OPTIONS) as copy,
        ):
            duration_ms = _copy_audio_track(original, copy)
    except (av.FFmpegError, ValueError) as error:
        raise ApiError("unsupported_audio", "file is not intact MP4 or WAV audio.") from error
    if duration_ms == 0:
        raise ApiError("unsupported_audio", "file has no audio samples.")
    return ProcessedVoiceNote(audio=output.getvalue(), duration_ms=duration_ms)


def _copy_audio_track(original: InputContainer, copy: OutputContainer) -> int:
    """Return the decoded duration in milliseconds, which a header may misstate."""
    track = next(iter(original.streams.audio), None)
    if track is None or not track.codec_context or track.codec_context.name not in ACCEPTED_CODECS:
        raise ApiError("unsupported_audio", f"file has no audio track in {ACCEPTED_CODECS}.")
    copied_track = copy.add_stream_from_template(track)
    duration_ms = 0.0
    for packet in original.demux(track):
        duration_ms += sum(1000 * frame.samples / frame.sample_rate for frame in packet.decode())
        if round(duration_ms) > MAX_DURATION_MS:
            raise ApiError("voice_too_long", f"duration_ms exceeds {MAX_DURATION_MS}.")
        # The last packet is empty: it only flushes the decoder.
        if packet.size:
            packet.stream = copied_track
            copy.mux(packet)
    return round(duration_ms)
