"""Renames the keys of outgoing JSON from snake_case to camelCase."""

from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer


@lru_cache(maxsize=4096)
def camelize_key(key: str) -> str:
    [camel_case_key] = camelize({key: None})
    return str(camel_case_key)


def camelize_keys(data: Any) -> Any:
    """Like the library's `camelize`, which is several times slower: it caches no key."""
    if isinstance(data, dict):
        return {camelize_key(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, (list, tuple)):
        return [camelize_keys(item) for item in data]
    return data


class CamelCaseJSONRenderer(JSONRenderer):
    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return bytes(super().render(camelize_keys(data), accepted_media_type, renderer_context))
