import pytest

from regions.restrictions import Direction, VehicleClass
from regions.road_tags import get_drivable_directions, is_node_blocked
from regions.tag_parser import parse_node_rules, parse_way_rules


def parse_tags(text):
    """Read `key=value & key=value`, on a secondary road by default."""
    pairs = [pair.split("=", 1) for pair in text.split(" & ")]
    return {"highway": "secondary", **dict(pairs)}


def format_rules(rules):
    """Return each rule as its kind followed by whatever differs from the defaults."""
    defaults = {None, Direction.BOTH, VehicleClass.ALL}
    return sorted(
        " ".join(
            str(part)
            for part in (
                rule.kind,
                rule.limit,
                rule.direction,
                rule.applies_to,
                "destination" if rule.is_destination_only else None,
            )
            if part not in defaults
        )
        for rule in rules
    )


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("maxheight=4 & maxheight:physical=3.8", ["height 3800"]),
        ("maxheight=3.5 & maxheight:physical=3.8", ["height 3500"]),
        ("maxheight=default & maxheight:lanes=4|3.7|default", ["height 3700"]),
        ("maxheight=4 & maxheight:hgv=3.6", ["height 3600"]),
        ("maxheight=4 & maxheight:backward=3.6", ["height 3600 backward", "height 4000 forward"]),
        ("maxheight=4 & maxheight:physical=low", ["height"]),
        ("maxheight=4|unknown", ["height 4000", "unknownLimit"]),
        ("maxheight=none", []),
        ("barrier=height_restrictor", ["height"]),
        ("barrier=height_restrictor & maxheight=4", ["height 4000"]),
        ("access:conditional=no @ (weight>7.5 t)", ["weight 7500"]),
        ("vehicle:conditional=no @ (length > 12 m AND Mo-Fr); yes @ Su", ["length 12000"]),
        ("motor_vehicle:conditional=yes @ Su; no @ height>3.5", ["height 3500"]),
        ("access:conditional=yes @ (weight>7.5 t)", []),
        ("access:conditional=no @ (Nov-Apr)", []),
        ("maxheight:signed=no & maxheight:source=survey & maxweight:bus=3", []),
        ("maxweight=20 t & maxweightrating=10 t", ["weight 10000"]),
        ("maxweight=20 t & maxweight:conditional=6 t @ (Mar 1-May 1)", ["weight 6000"]),
        ("maxweight=6 t & maxweight:conditional=20 t @ winter", ["weight 6000"]),
        ("maxweight:conditional=9 t @ (Sa; Su); 6 t @ wet", ["weight 6000"]),
        ("maxweight=6 t & maxweight:conditional=none @ delivery", ["weight 6000"]),
        (
            "maxweight=6 t & maxweight:conditional=none @ (delivery; destination)",
            ["weight 6000 destination"],
        ),
        (
            "maxweight=6 t & maxweight:conditional=none @ destination; delivery",
            ["weight 6000 destination"],
        ),
        ("maxweight=6 t & maxweight:hgv:conditional=none @ destination", ["weight 6000"]),
        ("maxheight=3 & maxheight:conditional=none @ destination", ["height 3000"]),
        ("maxwidth:physical=2 & maxwidth:conditional=none @ destination", ["width 2000"]),
        ("maxweight:hgv=5 t", ["truckWeight 5000"]),
        ("maxweightrating:hgv=5 t & bridge=yes", ["weight 5000"]),
        ("maxweight:hgv=5 t & motorhome=yes", ["truckWeight 5000 trailer"]),
        ("maxweight:hgv=5 t & motorhome=yes & bridge=yes", ["weight 5000"]),
        ("maxlength:trailer=25'", ["length 7620 trailer"]),
        ("maxlength:hgv_articulated=30'", []),
        ("motorhome=no", ["motorhomeBan motorhome"]),
        ("motorhome=destination", ["motorhomeBan motorhome destination"]),
        ("motorhome:conditional=no @ (22:00-06:00)", ["motorhomeBan motorhome"]),
        ("trailer=no & caravan=no", ["trailerBan trailer"]),
        ("trailer=no & trailer:conditional=yes @ destination", ["trailerBan trailer destination"]),
        ("trailer=no|no|designated & caravans=no", []),
        ("hgv=no", ["truckBan"]),
        ("hgv=no & highway=motorway", ["parkway"]),
        ("hgv=no & highway=trunk_link", ["parkway"]),
        ("hgv=no & highway=trunk & trailer=yes", ["parkway motorhome"]),
        ("hgv=no & highway=trunk & motorhome=yes & trailer=yes", []),
        ("hgv:lanes=no|yes & highway=motorway", []),
        ("hgv=designated & hgv:national_network=no", []),
        ("hazmat=no", ["hazmat"]),
        ("hazmat=no & tunnel=yes", ["propaneTunnel"]),
        ("hazmat:explosive=no & tunnel=yes", []),
        ("4wd_only=yes", ["roughRoad"]),
        ("smoothness=very_bad", ["roughRoad"]),
        ("smoothness=bad", []),
        ("highway=track & tracktype=grade4", ["roughRoad"]),
        ("highway=track & tracktype=grade3", ["unpaved"]),
        ("surface=fine_gravel", ["unpaved"]),
        ("surface=concrete:plates", []),
        ("ref=FR 525", ["unpaved"]),
        ("name=Forest Service Road 12", ["unpaved"]),
        ("ref=FR 525 & surface=asphalt", []),
        ("name=Forest Road", []),
    ],
)
def test_way_tags_give_rules(tags, expected):
    assert format_rules(parse_way_rules(parse_tags(tags))) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("barrier=height_restrictor & maxheight=8'", ["height 2438"]),
        ("barrier=height_restrictor", ["height"]),
        ("barrier=height_restrictor & maxheight=default", ["height"]),
        ("barrier=height_restrictor & maxheight:trailer=3", ["height", "height 3000 trailer"]),
        ("maxwidth:forward=2", ["width 2000"]),
    ],
)
def test_node_tags_give_rules(tags, expected):
    assert format_rules(parse_node_rules(parse_tags(tags), {"highway": "service"})) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("access=private", (True, True)),
        ("access=no", (False, False)),
        ("access=no & motor_vehicle=yes", (True, True)),
        ("oneway=yes", (True, False)),
        ("oneway=-1", (False, True)),
        ("oneway=reversible", (False, False)),
        ("junction=roundabout", (True, False)),
        ("motor_vehicle:forward=no", (False, True)),
        ("highway=footway", (False, False)),
        ("route=ferry & foot=yes", (False, False)),
    ],
)
def test_way_tags_give_drivable_directions(tags, expected):
    assert get_drivable_directions(parse_tags(tags)) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("barrier=bollard", True),
        ("barrier=bollard & motor_vehicle=yes", False),
        ("barrier=gate", False),
        ("barrier=gate & access=no", True),
    ],
)
def test_node_tags_block_cars(tags, expected):
    assert is_node_blocked(parse_tags(tags)) is expected
