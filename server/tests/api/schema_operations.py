import re

import yaml
from django.conf import settings


def load_schema():
    return yaml.load((settings.BASE_DIRECTORY / "openapi.yaml").read_text(), yaml.CSafeLoader)


def normalize_operation(method, url):
    """Return (method, path), with each placeholder or number in the path replaced by `{}`."""
    return method.lower(), re.sub(r"\{\w+\}|(?<=/)\d+", "{}", url.split("?")[0])


def list_schema_operations():
    paths = load_schema()["paths"]
    return {normalize_operation(method, path) for path, item in paths.items() for method in item}
