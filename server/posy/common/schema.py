from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    detail = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # A declared field named `fields` would shadow `Serializer.fields`.
        field_codes = serializers.DictField(child=serializers.CharField(), required=False)
        return {**super().get_fields(), "fields": field_codes}


class ErrorAwareSchema(AutoSchema):
    """Documents the error shape as the `default` response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
            operation["responses"]["default"] = {
                "description": "A refusal. `code` names the cause.",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation
