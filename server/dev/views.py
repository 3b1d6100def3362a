from rest_framework.views import APIView


class DevView(APIView):
    """A development route: open to anyone, and absent from the OpenAPI file."""

    authentication_classes = []
    permission_classes = []
    schema = None
