from typing import Any

from rest_framework import serializers


class PlanUpdateEventSerializer(serializers.Serializer[Any]):
    """Holds only the id: each recipient refetches the Plan as she is allowed to see it."""

    plan_id = serializers.UUIDField()


SERVER_EVENTS = {"plan_update": PlanUpdateEventSerializer}
