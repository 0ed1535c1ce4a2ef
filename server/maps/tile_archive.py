"""Random access to a PMTiles archive, with its directory held in memory."""

from array import array
from bisect import bisect_right
from pathlib import Path

from pmtiles.reader import MmapSource
from pmtiles.tile import deserialize_directory, deserialize_header

HEADER_SIZE_BYTES = 127


class TileArchive:
    """`pmtiles.reader.Reader` parses the directories on every read; this parses them once."""

    def __init__(self, path: Path) -> None:
        with path.open("rb") as archive_file:
            self._read_bytes = MmapSource(archive_file)  # type: ignore[no-untyped-call]
        self._header = deserialize_header(self._read_bytes(0, HEADER_SIZE_BYTES))
        self._tile_ids = array("Q")
        self._run_lengths = array("I")
        self._offsets = array("Q")
        self._lengths = array("I")
        self._load_directory(self._header["root_offset"], self._header["root_length"])

    def read_tile(self, tile_id: int) -> bytes | None:
        """Return the gzipped vector tile, or None if the archive has no such tile."""
        index = self._find_entry(tile_id)
        if index is None:
            return None
        offset = self._header["tile_data_offset"] + self._offsets[index]
        return bytes(self._read_bytes(offset, self._lengths[index]))

    def locate_tile(self, tile_id: int) -> tuple[int, int] | None:
        """Return the tile's (offset, length). Tiles with equal content share an offset."""
        index = self._find_entry(tile_id)
        return None if index is None else (self._offsets[index], self._lengths[index])

    def _find_entry(self, tile_id: int) -> int | None:
        index = bisect_right(self._tile_ids, tile_id) - 1
        if index < 0 or tile_id >= self._tile_ids[index] + self._run_lengths[index]:
            return None
        return index

    def _load_directory(self, offset: int, length: int) -> None:
        for entry in deserialize_directory(self._read_bytes(offset, length)):
            if entry.run_length == 0:
                leaf_offset = self._header["leaf_directory_offset"] + entry.offset
                self._load_directory(leaf_offset, entry.length)
                continue
            self._tile_ids.append(entry.tile_id)
            self._run_lengths.append(entry.run_length)
            self._offsets.append(entry.offset)
            self._lengths.append(entry.length)
