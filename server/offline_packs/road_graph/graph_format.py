"""The binary layout of a road graph. `docs/offline-routing.md` describes every field."""

import json
import struct
from collections.abc import Sequence
from enum import IntEnum, IntFlag

import numpy as np
from numpy.typing import ArrayLike, NDArray

MAGIC = b"RWRG"
FORMAT_VERSION = 1

UNITS_PER_DEGREE = 100_000
TILE_SIZE_UNITS = 5_000
TILE_COLUMN_COUNT = 360 * UNITS_PER_DEGREE // TILE_SIZE_UNITS
# A global edge id is `tile_key * EDGE_IDS_PER_TILE + directed_edge`.
EDGE_IDS_PER_TILE = 2**22
HEADING_UNITS = 256

type IntArray = NDArray[np.int64]
type FloatArray = NDArray[np.float64]
type BoolArray = NDArray[np.bool_]


class RoadClass(IntEnum):
    """Stored in the three lowest bits of an edge's flags."""

    MOTORWAY = 0
    TRUNK = 1
    PRIMARY = 2
    SECONDARY = 3
    TERTIARY = 4
    UNCLASSIFIED = 5
    RESIDENTIAL = 6
    SERVICE = 7


ROAD_CLASS_MASK = 0b111


class EdgeFlag(IntFlag):
    FORWARD = 1 << 3
    BACKWARD = 1 << 4
    LINK = 1 << 5
    ROUNDABOUT = 1 << 6
    UNPAVED = 1 << 7
    LOCAL_ACCESS = 1 << 8
    DEAD_END = 1 << 9
    TOLL = 1 << 10
    FERRY = 1 << 11
    TUNNEL = 1 << 12
    STARTS_ROAD = 1 << 13
    ENDS_ROAD = 1 << 14
    DRIVEWAY = 1 << 15


class NodeKind(IntEnum):
    PLAIN = 0
    TRAFFIC_SIGNAL = 1
    GATE = 2
    PRIVATE_GATE = 3
    BLOCKED = 4


def convert_to_units(coordinates: ArrayLike) -> IntArray:
    """Convert (lng, lat) rows to non-negative (x, y) rows.

    Rounding passes through six decimals, so that a vertex of a server route, which has six,
    converts to the same units as its node.
    """
    microdegrees = np.rint(np.asarray(coordinates, dtype=np.float64) * 1e6).astype(np.int64)
    return (microdegrees + np.array([180_000_000, 90_000_000]) + 5) // 10


def get_tile_keys(units: IntArray) -> IntArray:
    columns, rows = (units // TILE_SIZE_UNITS).T
    keys: IntArray = rows * TILE_COLUMN_COUNT + columns
    return keys


def encode_column(values: ArrayLike) -> bytes:
    """Encode unsigned `values` in the narrowest of 1, 2 and 4 bytes, padded to a multiple of 4."""
    array = np.asarray(values, dtype=np.int64)
    item_size = np.min_scalar_type(array.max(initial=0)).itemsize
    if item_size > 4 or array.min(initial=0) < 0:
        raise ValueError(f"values span {array.min()} to {array.max()}, outside 0 to 2**32 - 1.")
    content = array.astype(f"<u{item_size}").tobytes()
    return struct.pack("<I", array.size << 3 | item_size) + content + bytes(-len(content) % 4)


def encode_json_column(document: object) -> bytes:
    """Encode `document` as ASCII, which the phone converts to a string without a UTF-8 decoder."""
    text = json.dumps(document, separators=(",", ":"), ensure_ascii=True)
    return encode_column(np.frombuffer(text.encode("ascii"), dtype=np.uint8))


def encode_varints(values: IntArray) -> tuple[NDArray[np.uint8], IntArray]:
    """Return signed `values` as zigzag varints of at most 3 bytes, and each one's byte count."""
    zigzag_values = (values << 1) ^ (values >> 63)
    remainders = zigzag_values.astype(np.int32)[:, None] >> np.array([0, 7, 14], dtype=np.int32)
    is_used = remainders > 0
    is_used[:, 0] = True
    encoded = (remainders & 0x7F).astype(np.uint8) | ((remainders > 0x7F).astype(np.uint8) << 7)
    return encoded[is_used], is_used.sum(axis=1)


def encode_header(metadata: object, tile_keys: Sequence[int], tile_sizes: Sequence[int]) -> bytes:
    """Encode everything before the first tile."""
    offsets = np.concatenate([[0], np.cumsum(tile_sizes)]).astype("<u4")
    directory = encode_json_column(metadata) + encode_column(tile_keys) + encode_column(offsets)
    return MAGIC + struct.pack("<II", FORMAT_VERSION, len(directory)) + directory
