"""Turns an uploaded image into upright, metadata-free JPEG files in two sizes."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError
from pillow_heif import register_heif_opener

from posy.common import limits
from posy.common.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
FULL_MAX_EDGE = 1440
THUMBNAIL_MAX_EDGE = 480
JPEG_QUALITY = 82
SRGB_PROFILE = ImageCms.createProfile("sRGB")
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
# Pillow's plugins and libheif report damaged data with these unrelated exception types.
DECODE_ERRORS = (OSError, SyntaxError, ValueError, EOFError, IndexError, RuntimeError)

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


@dataclass(frozen=True)
class ProcessedImage:
    full: bytes
    thumbnail: bytes
    width: int
    height: int


def process_image(source: IO[bytes]) -> ProcessedImage:
    try:
        full = _decode_full_size(source)
    except UnidentifiedImageError as error:
        raise ApiError("unsupported_image", "file is not a JPEG, PNG, WebP or HEIC.") from error
    except Image.DecompressionBombError as error:
        raise _build_pixel_limit_error() from error
    except DECODE_ERRORS as error:
        raise ApiError("corrupt_image", "file is truncated or corrupt.") from error
    return ProcessedImage(
        full=_encode_jpeg(full),
        thumbnail=_encode_jpeg(_scale_down(full, THUMBNAIL_MAX_EDGE)),
        width=full.width,
        height=full.height,
    )


def _decode_full_size(source: IO[bytes]) -> Image.Image:
    with Image.open(source, formats=ACCEPTED_FORMATS) as original:
        if original.width * original.height > limits.PHOTO_PIXELS:
            raise _build_pixel_limit_error()
        # Draft mode makes libjpeg decode at 1/2, 1/4 or 1/8 scale. Other formats ignore it.
        original.draft(None, _get_scaled_size(original, FULL_MAX_EDGE))
        original.load()
        scaled = _scale_down(_convert_to_opaque(original), FULL_MAX_EDGE)
        # Rotation and colour conversion come last, when the fewest pixels remain.
        upright = _apply_orientation(scaled, original.getexif().get(ExifTags.Base.Orientation, 1))
        return _convert_to_srgb(upright, original.info.get("icc_profile"))


def _build_pixel_limit_error() -> ApiError:
    return ApiError("image_too_large", f"Pixel count exceeds {limits.PHOTO_PIXELS}.", status=413)


def _get_scaled_size(image: Image.Image, max_edge: int) -> tuple[int, int]:
    scale = min(1, max_edge / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _scale_down(image: Image.Image, max_edge: int) -> Image.Image:
    size = _get_scaled_size(image, max_edge)
    return image.resize(size, Image.Resampling.HAMMING, reducing_gap=1.0)


def _convert_to_opaque(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() would clip 16-bit samples at 255 instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image if image.mode in ("RGB", "CMYK", "L") else image.convert("RGB")


def _apply_orientation(image: Image.Image, orientation: int) -> Image.Image:
    # ImageOps.exif_transpose also rewrites the other EXIF tags, and fails on malformed ones.
    method = TRANSPOSE_BY_ORIENTATION.get(orientation)
    return image if method is None else image.transpose(method)


def _convert_to_srgb(image: Image.Image, profile: bytes | None) -> Image.Image:
    """Apply the colour profile (Display P3 on iPhones), because the output omits it."""
    if not profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(BytesIO(profile), SRGB_PROFILE, image.mode, "RGB")
    except ImageCms.PyCMSError:
        # Browsers also read an image with an unusable profile as sRGB.
        return image.convert("RGB")
    return transform.apply(image)


def _encode_jpeg(image: Image.Image) -> bytes:
    # Pillow copies the comment from `info` into a saved JPEG.
    image.info = {}
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
