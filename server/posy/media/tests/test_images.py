from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageCms, ImageOps

from posy.common.errors import ApiError
from posy.media.images import process_image
from posy.media.tests.files import build_image, encode_image


def get_full_image(content: bytes) -> Image.Image:
    return Image.open(BytesIO(process_image(BytesIO(content)).full))


def get_error_code(content: bytes) -> str:
    with pytest.raises(ApiError) as raised:
        process_image(BytesIO(content))
    return raised.value.code


def build_rotated_jpeg() -> bytes:
    """Build a 400 x 300 JPEG whose left half is white, with orientation 6 and GPS."""
    image = Image.new("RGB", (400, 300), "black")
    image.paste("white", (0, 0, 200, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 51.0, 30.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return encode_image(image, exif=exif, comment="home", xmp=b"<x/>", icc_profile=profile)


def test_orientation_6_is_stored_upright():
    image = get_full_image(build_rotated_jpeg())

    assert image.size == (300, 400)
    assert image.getpixel((150, 10)) == (255, 255, 255)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_each_orientation_matches_pillow(orientation):
    image = Image.new("RGB", (48, 32), "black")
    image.paste("white", (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(image, exif=exif)

    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    assert ImageChops.difference(get_full_image(content), expected).getbbox() is None


def test_malformed_exif_tag_is_ignored():
    # Turns the GPS pointer into tag 0x010F (Make) with a float value instead of text.
    content = build_rotated_jpeg().replace(b"\x88\x25\x00\x04", b"\x01\x0f\x00\x0b")

    assert get_full_image(content).size == (300, 400)


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
def test_output_has_no_segment_except_jfif(variant):
    processed = process_image(BytesIO(build_rotated_jpeg()))

    image = Image.open(BytesIO(getattr(processed, variant)))

    assert [name for name, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_accepted_format_becomes_jpeg(image_format):
    assert get_full_image(build_image((64, 64), image_format)).format == "JPEG"


@pytest.mark.parametrize("mode", ["1", "L", "P", "CMYK"])
def test_colour_mode_becomes_rgb(mode):
    content = encode_image(Image.new(mode, (40, 30)), "JPEG" if mode == "CMYK" else "PNG")

    assert get_full_image(content).mode == "RGB"


def test_16_bit_samples_are_scaled_to_8_bits():
    content = encode_image(Image.new("I;16", (40, 30), 32768), "PNG")

    assert get_full_image(content).getpixel((0, 0)) == (128, 128, 128)


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (40, 30), (0, 0, 0, 0)), "PNG")

    assert get_full_image(content).getpixel((0, 0)) == (255, 255, 255)


def test_invalid_colour_profile_is_ignored():
    content = encode_image(Image.new("RGB", (40, 30), "white"), icc_profile=b"invalid")

    assert get_full_image(content).getpixel((0, 0)) == (255, 255, 255)


def test_large_image_is_scaled_to_both_sizes():
    processed = process_image(BytesIO(build_image((4000, 3000))))

    assert Image.open(BytesIO(processed.full)).size == (1440, 1080)
    assert Image.open(BytesIO(processed.thumbnail)).size == (480, 360)


def test_narrow_image_keeps_one_pixel_of_height():
    assert get_full_image(build_image((5000, 1))).size == (1440, 1)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_image_is_refused(image_format):
    content = encode_image(Image.effect_noise((128, 128), 64).convert("RGB"), image_format)

    assert get_error_code(content[: len(content) // 2]) == "corrupt_image"


@pytest.mark.parametrize("content", [b"plain text", b"<svg/>", build_image(image_format="GIF")])
def test_other_content_is_refused(content):
    assert get_error_code(content) == "unsupported_image"


@pytest.mark.parametrize("size", [(8001, 8000), (14000, 14000)])
def test_image_above_64_megapixels_is_refused(size):
    assert get_error_code(encode_image(Image.new("1", size), "PNG")) == "image_too_large"
