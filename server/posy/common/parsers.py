from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

from posy.common.errors import ApiError
from posy.common.limits import JSON_BYTES


class BoundedJSONParser(CamelCaseJSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(JSON_BYTES + 1)
        if len(body) > JSON_BYTES:
            raise ApiError("payload_too_large", f"The body exceeds {JSON_BYTES} bytes.", status=413)
        try:
            return super().parse(BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
