"""Builds upload bodies for tests."""

import wave
from io import BytesIO
from typing import Any

import av
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from pillow_heif import register_heif_opener

SAMPLE_RATE = 8000
SILENT_SAMPLE = b"\x80"

register_heif_opener()


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(size: tuple[int, int] = (40, 30), image_format: str = "JPEG") -> bytes:
    return encode_image(Image.new("RGB", size, "red"), image_format)


def build_wav(seconds: float) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(1)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(SILENT_SAMPLE * round(SAMPLE_RATE * seconds))
    return output.getvalue()


def build_mp4(seconds: float, codec: str = "aac", **tags: str) -> bytes:
    """Encode silence. An AAC track is padded to whole frames of 128 ms."""
    output = BytesIO()
    with av.open(BytesIO(build_wav(seconds))) as source, av.open(output, "w", "mp4") as container:
        container.metadata.update(tags)
        track = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        for frame in [*source.decode(audio=0), None]:
            container.mux(track.encode(frame))
    return output.getvalue()


def build_upload(content: bytes | None = None) -> SimpleUploadedFile:
    return SimpleUploadedFile("upload.jpg", content or build_image(), content_type="image/jpg")
