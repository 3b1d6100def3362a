from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from config.app_modules import merge_app_declarations


class EventSchemaGenerator(SchemaGenerator):
    """Adds each app's WebSocket event payloads to the schema's components."""

    def parse(self, input_request: Any, public: bool) -> Any:
        paths = super().parse(input_request, public)
        inspector = AutoSchema()
        inspector.view = APIView()
        inspector.view.request = input_request
        inspector.registry = self.registry
        for serializer_class in merge_app_declarations("events", "SERVER_EVENTS").values():
            inspector.resolve_serializer(serializer_class, "response")
        for serializer_class in merge_app_declarations("events", "CLIENT_EVENTS").values():
            inspector.resolve_serializer(serializer_class, "request")
        return paths
