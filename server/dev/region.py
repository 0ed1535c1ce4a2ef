"""The development region: the extract named by REGION_FILE, or the generated demo region."""

import os
from pathlib import Path

from django.conf import settings
from django.core.management import call_command

from dev.demo_region import write_demo_region


def uses_demo_region() -> bool:
    return not os.environ.get("REGION_FILE")


def get_region_file() -> Path:
    if not uses_demo_region():
        return Path(os.environ["REGION_FILE"])
    demo_path = settings.DATA_DIRECTORY / "demo-region.osm.pbf"
    if not demo_path.exists():
        demo_path.parent.mkdir(parents=True, exist_ok=True)
        write_demo_region(demo_path)
    return demo_path


def import_development_region() -> None:
    call_command("import_region", str(get_region_file()))
