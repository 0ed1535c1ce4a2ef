import json
from fractions import Fraction

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from regions.limit_values import SpecialValue, parse_limit_values
from regions.restrictions import RestrictionKind
from regions.tag_parser import LIMIT_KINDS_BY_KEY, parse_clauses

HEIGHT, WIDTH = RestrictionKind.HEIGHT, RestrictionKind.WIDTH
LENGTH, WEIGHT = RestrictionKind.LENGTH, RestrictionKind.WEIGHT
UNLIMITED, UNKNOWN, UNREADABLE = (
    SpecialValue.UNLIMITED,
    SpecialValue.UNKNOWN,
    SpecialValue.UNREADABLE,
)
seeded = settings(derandomize=True, database=None, deadline=None)


@pytest.mark.parametrize(
    ("kind", "text", "expected"),
    [
        (HEIGHT, "3.9", 3900),
        (HEIGHT, "3,9", 3900),
        (HEIGHT, "3,500", 3500),
        (HEIGHT, "3.30 m", 3300),
        (HEIGHT, "2M", 2000),
        (HEIGHT, "350 cm", 3500),
        (HEIGHT, "13'6\"", 4115),
        (HEIGHT, "12’4”", 3759),
        (HEIGHT, "14'11''", 4547),
        (HEIGHT, "12'-5''", 3785),
        (HEIGHT, "12'7'", 3835),
        (HEIGHT, "13'7", 4140),
        (HEIGHT, "13' 6 1/2\"", 4115),
        (HEIGHT, "7 ft 5 in", 2261),
        (HEIGHT, "14.333 ft", 4369),
        (HEIGHT, '84"', 2134),
        (HEIGHT, "15.5'", 4724),
        (HEIGHT, "5.99", 5990),
        (HEIGHT, "6", 1829),
        (HEIGHT, "13", 3962),
        (HEIGHT, "14.333", 4369),
        (HEIGHT, "6.8834", 6883),
        (WIDTH, "8.5", 2591),
        (LENGTH, "19.9", 19_900),
        (LENGTH, "20", 6096),
        (LENGTH, "250 feet", 76_200),
        (WEIGHT, "10,000 lbs", 4536),
        (WEIGHT, "10 000 pounds", 4536),
        (WEIGHT, "6000", 2722),
        (WEIGHT, ".75 st", 680),
        (WEIGHT, "18 tons", 16_329),
        (WEIGHT, "8", 7257),
        (WEIGHT, "3,5 t", 3500),
        (WEIGHT, "3,500 t", 3500),
        (WEIGHT, "650 kg", 650),
        (HEIGHT, "default", UNLIMITED),
        (HEIGHT, "None", UNLIMITED),
        (HEIGHT, "no_sign", UNLIMITED),
        (HEIGHT, "unknown", UNKNOWN),
        (WEIGHT, "unsigned", UNKNOWN),
        (HEIGHT, "no_indications", UNKNOWN),
        (HEIGHT, "below_default", UNREADABLE),
        (HEIGHT, "", UNREADABLE),
        (HEIGHT, "0", UNREADABLE),
        (HEIGHT, "-4", UNREADABLE),
        (HEIGHT, "13'14\"", UNREADABLE),
        (HEIGHT, "4 t", UNREADABLE),
        (WEIGHT, "10 m", UNREADABLE),
    ],
)
def test_value_is_read(kind, text, expected):
    assert parse_limit_values(kind, text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("13'2\"|12'8\"", [4013, 3861]),
        ("14'6\"|no_sign|16'9\"", [4420, UNLIMITED, 5105]),
        ("3.3|", [3300, UNLIMITED]),
        ("1.80/2.50", [1800, 2500]),
        ("4; 3.5", [4000, 3500]),
    ],
)
def test_list_gives_each_value(text, expected):
    assert parse_limit_values(HEIGHT, text) == expected


@pytest.mark.parametrize(("text", "expected_mm"), [("84", 25_603), ("350", 106_680)])
def test_bare_height_that_may_be_inches_or_centimeters_also_warns(text, expected_mm):
    assert parse_limit_values(HEIGHT, text) == [expected_mm, UNKNOWN]


@seeded
@given(
    feet=st.integers(1, 30),
    inches=st.integers(0, 11),
    foot_mark=st.sampled_from(["'", "’", "′", "´", " ft", "ft.", " feet"]),
    separator=st.sampled_from(["", " ", "-", " - "]),
    inch_mark=st.sampled_from(['"', "”", "″", "''", "’’", " in", " inches", ""]),
)
def test_feet_and_inches_are_read_in_any_spelling(feet, inches, foot_mark, separator, inch_mark):
    text = f"{feet}{foot_mark}{separator}{inches}{inch_mark}"

    assert parse_limit_values(HEIGHT, text) == [round((feet * 12 + inches) * Fraction("25.4"))]


@seeded
@given(
    pounds=st.integers(200, 150_000),
    number_format=st.sampled_from(["{}", "{:,}"]),
    unit=st.sampled_from(["", "lb", " lbs", " LBS.", " pounds"]),
)
def test_pounds_are_read_in_any_spelling(pounds, number_format, unit):
    text = number_format.format(pounds) + unit

    assert parse_limit_values(WEIGHT, text) == [round(pounds * Fraction("0.45359237"))]


@seeded
@given(
    kind=st.sampled_from([HEIGHT, WIDTH, LENGTH, WEIGHT]),
    text=st.text() | st.text("0123456789.,'\"|/; -ftinlbsm"),
)
def test_any_text_gives_positive_limits_or_special_values(kind, text):
    values = parse_limit_values(kind, text)

    assert values
    assert all(isinstance(value, SpecialValue) or value > 0 for value in values)


def read_sample_tags(directory):
    for line in (directory / "osm_maxheight_values.jsonl").read_text().splitlines():
        row = json.loads(line)
        yield row["key"], row["value"]
    for line in (directory / "osm_restriction_values.tsv").read_text().splitlines()[1:]:
        yield tuple(line.split("\t")[:2])


def test_only_known_sample_values_are_unreadable(sample_data_directory):
    unreadable = {
        clause.value
        for key, text in read_sample_tags(sample_data_directory / "clearances")
        for clause in parse_clauses({key: text})
        if clause.key in LIMIT_KINDS_BY_KEY
        and UNREADABLE in parse_limit_values(LIMIT_KINDS_BY_KEY[clause.key], clause.value)
    }

    assert unreadable == {"below_default", "reduced", "yes", "p", "ú", "psv", "2.5 st", "8\"6'"}
