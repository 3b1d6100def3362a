import struct
from io import BytesIO

import av
import pytest

from posy.common.errors import ApiError
from posy.media.tests.files import SAMPLE_RATE, build_image, build_mp4, build_wav
from posy.media.voice import process_voice_note

# Offset of the duration field from the type of an MP4 media header box.
MEDIA_HEADER_DURATION_OFFSET = 20


def get_error_code(content):
    with pytest.raises(ApiError) as raised:
        process_voice_note(BytesIO(content))
    return raised.value.code


def test_61_seconds_are_within_the_tolerance():
    assert process_voice_note(BytesIO(build_wav(61))).duration_ms == 61000


def test_aac_duration_is_measured():
    assert process_voice_note(BytesIO(build_mp4(1.28))).duration_ms == 1280


@pytest.mark.parametrize("build_audio", [build_mp4, build_wav])
def test_audio_past_the_tolerance_is_refused(build_audio):
    assert get_error_code(build_audio(61.1)) == "voice_too_long"


def test_long_audio_with_a_short_declared_duration_is_refused():
    content = bytearray(build_mp4(62))
    duration_offset = content.rindex(b"mdhd") + MEDIA_HEADER_DURATION_OFFSET
    struct.pack_into(">I", content, duration_offset, 5 * SAMPLE_RATE)

    assert get_error_code(content) == "voice_too_long"


def test_truncated_wav_has_the_duration_of_its_remaining_samples():
    content = build_wav(5)[: -3 * SAMPLE_RATE]

    assert process_voice_note(BytesIO(content)).duration_ms == 2000


@pytest.mark.parametrize(
    "content",
    [build_wav(0), build_mp4(1)[:60], build_wav(1)[:20], build_mp4(1, "alac"), build_image()],
    ids=["no_samples", "truncated_mp4", "truncated_wav_header", "other_codec", "image"],
)
def test_unplayable_audio_is_refused(content):
    assert get_error_code(content) == "unsupported_audio"


@pytest.mark.parametrize("tag_name", ["comment", "location"])
def test_tag_is_removed(tag_name):
    content = build_mp4(1, **{tag_name: "+48.8583+002.2945/"})

    voice_note = process_voice_note(BytesIO(content))

    with av.open(BytesIO(voice_note.audio)) as container:
        assert tag_name not in container.metadata
