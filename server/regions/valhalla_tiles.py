"""Valhalla's configuration, and the build of its tiles."""

import copy
import subprocess
import tempfile
from pathlib import Path
from typing import Any

import orjson
import valhalla

from regions.errors import RegionImportError

TILE_DIRECTORY_NAME = "valhalla"
TILE_CACHE_BYTES = 256 * 1024 * 1024
MAX_LEG_DISTANCE_M = 5_000_000
BUILDER_PATH = valhalla.PYVALHALLA_DIR / "bin" / "valhalla_build_tiles"


def build_valhalla_config(tile_directory: Path) -> dict[str, Any]:
    # `get_config` returns nested dictionaries that every caller shares.
    config: dict[str, Any] = copy.deepcopy(valhalla.get_config(tile_extract="", tile_dir=""))
    mjolnir = config["mjolnir"]
    for key in ("traffic_extract", "admin", "landmarks", "timezone", "transit_dir"):
        del mjolnir[key]
    del config["additional_data"]["elevation"]
    mjolnir |= {"tile_dir": str(tile_directory), "max_cache_size": TILE_CACHE_BYTES}
    # With the default and no database, every road drives on the left.
    mjolnir["data_processing"]["use_admin_db"] = False

    limits = config["service_limits"]
    limits["truck"]["max_distance"] = 2 * MAX_LEG_DISTANCE_M
    limits["max_exclude_locations"] = 10_000
    limits["max_distance_disable_hierarchy_culling"] = 2 * MAX_LEG_DISTANCE_M
    limits["allow_hard_exclusions"] = True
    return config


def build_valhalla_tiles(extract_path: Path, tile_directory: Path) -> None:
    tile_directory.mkdir()
    config = build_valhalla_config(tile_directory)
    config["logging"] |= {"type": "std_err", "color": False}
    with tempfile.NamedTemporaryFile(suffix=".json") as config_file:
        config_file.write(orjson.dumps(config))
        config_file.flush()
        command = [BUILDER_PATH, "--config", config_file.name, extract_path]
        result = subprocess.run(command, capture_output=True, text=True, errors="replace")
    if result.returncode != 0:
        last_lines = "\n".join(result.stderr.splitlines()[-5:])
        raise RegionImportError(f"valhalla_build_tiles exited {result.returncode}:\n{last_lines}")
