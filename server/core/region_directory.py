"""Where imported regions live: `regions/<version>/`, with `regions/current` linking to one."""

from pathlib import Path

from django.conf import settings

from core.errors import ApiError


def get_regions_root() -> Path:
    return settings.DATA_DIRECTORY / "regions"


def get_current_region_link() -> Path:
    return get_regions_root() / "current"


def find_region_directory() -> Path | None:
    """Return the current region's versioned directory, whose name is the region's version."""
    link = get_current_region_link()
    return link.resolve() if link.exists() else None


def get_region_directory() -> Path:
    directory = find_region_directory()
    if directory is None:
        detail = "No road data has been imported. Run manage.py import_region."
        raise ApiError(503, "no_region", detail)
    return directory
