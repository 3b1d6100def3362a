from io import BytesIO

import pytest
from mutagen.mp4 import MP4

from posy.common.errors import ApiError
from posy.media.tests.files import build_image, build_mp4, build_wav
from posy.media.voice import process_voice_note


@pytest.mark.parametrize("build_audio", [build_mp4, build_wav])
def test_61_seconds_are_within_the_tolerance(build_audio):
    assert process_voice_note(BytesIO(build_audio(61))).duration_ms == 61000


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (build_mp4(61.1), "voice_too_long"),
        (build_wav(61.1), "voice_too_long"),
        (build_mp4(0), "unsupported_audio"),
        (build_mp4(5)[:40], "unsupported_audio"),
        (build_wav(5)[:20], "unsupported_audio"),
        (build_image(), "unsupported_audio"),
    ],
    ids=["long_mp4", "long_wav", "no_duration", "truncated_mp4", "truncated_wav", "image"],
)
def test_invalid_audio_is_refused(content, expected_code):
    with pytest.raises(ApiError) as raised:
        process_voice_note(BytesIO(content))

    assert raised.value.code == expected_code


def test_tags_are_removed():
    source = BytesIO(build_mp4(5))
    audio = MP4(source)
    audio["©cmt"] = "Recorded at home"
    audio.save(source)
    source.seek(0)

    assert b"Recorded at home" not in process_voice_note(source).audio
