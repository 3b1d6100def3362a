"""Byte-range responses (RFC 9110, section 14), which iOS requires to play remote audio."""

import re

from django.http import HttpResponse

SINGLE_RANGE = re.compile(r"bytes=(?:([0-9]{1,18})-([0-9]{0,18})|-([0-9]{1,18}))")


def build_range_response(content: bytes, content_type: str, range_header: str) -> HttpResponse:
    headers = {"Accept-Ranges": "bytes", "Content-Type": content_type}
    match = SINGLE_RANGE.fullmatch(range_header)
    if match is None:
        # A server may ignore a malformed or multi-part range.
        return HttpResponse(content, headers={**headers, "Content-Length": len(content)})

    first_text, last_text, suffix_length_text = match.groups()
    size = len(content)
    first = int(first_text) if first_text else max(0, size - int(suffix_length_text))
    last = min(int(last_text), size - 1) if last_text else size - 1
    if first > last:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size}"})

    headers["Content-Range"] = f"bytes {first}-{last}/{size}"
    headers["Content-Length"] = str(last - first + 1)
    return HttpResponse(content[first : last + 1], status=206, headers=headers)
