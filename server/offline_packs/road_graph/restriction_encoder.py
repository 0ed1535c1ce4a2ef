"""Encodes a tile's restrictions. They are added to each pack, because overrides change them."""

from collections.abc import Iterator, Sequence

import numpy as np

from offline_packs.road_graph.graph_format import encode_column, encode_json_column
from offline_packs.road_graph.road_index import IndexedTile, is_stored_as_flag
from offline_packs.road_graph.shared_segments import copy_to_shared_segments
from regions.approaches import build_approach_polylines
from regions.restrictions import POSTED_KINDS, Restriction
from regions.road_store import RoadStore

# Absorbs rounding, so that a limit on a node applies to the edges on both sides of it.
OFFSET_TOLERANCE_M = 0.01


def encode_restrictions(
    tile: IndexedTile, restrictions: Sequence[Restriction], store: RoadStore
) -> bytes:
    rows: list[list[object]] = []
    spans: list[tuple[int, int, int, int]] = []
    copies = [copy for item in restrictions for copy in copy_to_shared_segments(store, item)]
    for restriction in [*restrictions, *copies]:
        if is_stored_as_flag(restriction):
            continue
        if edge_spans := list(find_edge_spans(tile, restriction)):
            spans += [(len(rows), *span) for span in edge_spans]
            rows.append(build_restriction_row(restriction, store))
    span_columns = np.array(spans, dtype=np.int64).reshape(-1, 4).T
    return b"".join([encode_json_column(rows), *map(encode_column, span_columns)])


def find_edge_spans(tile: IndexedTile, restriction: Restriction) -> Iterator[tuple[int, int, int]]:
    """Yield each edge that `restriction` covers, with whole-metre offsets from its first node."""
    start_m, end_m = restriction.span_m or (-np.inf, np.inf)
    tolerance_m = OFFSET_TOLERANCE_M if restriction.is_point else -OFFSET_TOLERANCE_M
    for edge in np.flatnonzero(tile.edge_road_ids == restriction.road_id).tolist():
        edge_start_m, edge_end_m = tile.edge_offsets_m[edge].tolist()
        if start_m <= edge_end_m + tolerance_m and end_m >= edge_start_m - tolerance_m:
            first_m, last_m = (
                round(min(max(offset_m, edge_start_m), edge_end_m) - edge_start_m)
                for offset_m in (start_m, end_m)
            )
            yield edge, first_m, last_m


def build_restriction_row(restriction: Restriction, store: RoadStore) -> list[object]:
    lng, lat = restriction.position
    is_posted = restriction.kind in POSTED_KINDS
    return [
        restriction.kind,
        restriction.limit,
        restriction.direction,
        restriction.applies_to,
        int(restriction.is_destination_only),
        int(restriction.is_point),
        restriction.structure,
        restriction.road_name,
        round(lat, 6),
        round(lng, 6),
        build_approach_polylines(store, restriction) if is_posted else None,
    ]
