"""Builds upload bodies for tests."""

import struct
import wave
from io import BytesIO
from typing import Any

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from pillow_heif import register_heif_opener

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
        writer.setframerate(8000)
        writer.writeframes(bytes(round(8000 * seconds)))
    return output.getvalue()


def build_mp4(seconds: float) -> bytes:
    """Build the boxes that declare an audio track. The samples are not decodable."""

    def build_box(box_type: bytes, payload: bytes) -> bytes:
        return struct.pack(">I4s", len(payload) + 8, box_type) + payload

    header = build_box(b"mdhd", bytes(12) + struct.pack(">II", 1000, round(seconds * 1000)))
    handler = build_box(b"hdlr", bytes(8) + b"soun" + bytes(13))
    track = build_box(b"trak", build_box(b"mdia", header + handler))
    file_type = build_box(b"ftyp", b"M4A " + bytes(4))
    return file_type + build_box(b"mdat", bytes(64)) + build_box(b"moov", track)


def build_upload(content: bytes | None = None) -> SimpleUploadedFile:
    return SimpleUploadedFile("upload.jpg", content or build_image(), content_type="image/jpg")
