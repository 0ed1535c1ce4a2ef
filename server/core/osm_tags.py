from itertools import islice

import osmium


def read_tags(entity: osmium.osm.Node | osmium.osm.Way | osmium.osm.Area) -> dict[str, str]:
    # The iterator ends with a C++ exception, which costs more than reading the tags.
    return dict(islice(entity.tags, len(entity.tags)))
