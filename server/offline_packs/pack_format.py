"""A pack file is its sections end to end. The manifest locates them and hashes their chunks."""

import hashlib
from collections.abc import Mapping
from pathlib import Path
from typing import BinaryIO, TypedDict

from django.db import models

FORMAT_VERSION = 1
CHUNK_SIZE_BYTES = 512 * 1024
MAX_PACK_SIZE_BYTES = 2_000_000_000


class PackSectionName(models.TextChoices):
    TILES = "tiles"
    ROAD_GRAPH = "roadGraph"
    ROUTE = "route"
    CAMPGROUNDS = "campgrounds"
    PLACES = "places"


class Section(TypedDict):
    name: str
    offset: int
    length: int
    chunkHashes: list[str]


class Manifest(TypedDict):
    formatVersion: int
    chunkSizeBytes: int
    sections: list[Section]


def write_pack(section_paths: Mapping[PackSectionName, Path], output: BinaryIO) -> Manifest:
    """Concatenate the sections into `output`. No chunk spans two sections."""
    sections = []
    for name, path in section_paths.items():
        offset = output.tell()
        chunk_hashes = []
        with path.open("rb") as section_file:
            while chunk := section_file.read(CHUNK_SIZE_BYTES):
                chunk_hashes.append(hashlib.sha256(chunk).hexdigest())
                output.write(chunk)
        length = output.tell() - offset
        sections.append(Section(name=name, offset=offset, length=length, chunkHashes=chunk_hashes))
    return Manifest(
        formatVersion=FORMAT_VERSION, chunkSizeBytes=CHUNK_SIZE_BYTES, sections=sections
    )
