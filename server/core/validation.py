from typing import Any

from rest_framework.serializers import BaseSerializer


def validate_input(serializer_class: type[BaseSerializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated `data`, or raise a 400 that names each invalid field."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    validated_data: dict[str, Any] = serializer.validated_data
    return validated_data
