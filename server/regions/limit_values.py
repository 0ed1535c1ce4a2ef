"""Reads one value of a `maxheight`, `maxwidth`, `maxlength` or `maxweight` tag.

An ambiguous value takes its lower reading.
"""

import re
from decimal import ROUND_HALF_UP, Decimal
from enum import Enum, auto

from regions.restrictions import RestrictionKind


class SpecialValue(Enum):
    UNLIMITED = auto()
    UNKNOWN = auto()
    UNREADABLE = auto()


type LimitValue = int | SpecialValue

UNLIMITED_WORDS = {"", "default", "none", "no", "no_sign"}
UNKNOWN_WORDS = {"unknown", "unsigned", "no_indications"}

MILLIMETERS_PER_INCH = Decimal("25.4")
MILLIMETERS_PER_FOOT = MILLIMETERS_PER_INCH * 12
KILOGRAMS_PER_POUND = Decimal("0.45359237")
KILOGRAMS_PER_SHORT_TON = KILOGRAMS_PER_POUND * 2000

# A bare number from this value up is in feet. Below it, metres.
MINIMUM_BARE_FEET = {
    RestrictionKind.HEIGHT: 6,
    RestrictionKind.WIDTH: 6,
    RestrictionKind.LENGTH: 20,
}
# As feet these bare heights restrict nothing. As inches or centimetres they would stop an RV.
AMBIGUOUS_HEIGHTS = range(72, 500)
# No road is posted at 200 tons, so a bare weight from this value up is in pounds.
MINIMUM_BARE_POUNDS = 200

NUMBER = r"(?:\d{1,7}(?:\.\d{0,20})?|\.\d{1,20})"
FEET_UNIT = r"(?:'|feet|foot|ft\.?)"
INCH_UNIT = r'(?:"|inches|inch|in\.?)'
# Mappers also close the inches with a foot mark, or with nothing.
FEET_AND_INCHES = re.compile(
    rf"({NUMBER}) ?{FEET_UNIT}(?:[ -]*({NUMBER}) ?(?:{INCH_UNIT}|')?)?", re.ASCII
)
NUMBER_AND_UNIT = re.compile(rf"({NUMBER}) ?(.*)", re.ASCII)
SIZE_UNITS = {
    INCH_UNIT: MILLIMETERS_PER_INCH,
    r"m\.?|meters?|metres?": Decimal(1000),
    r"cm": Decimal(10),
    r"mm": Decimal(1),
}
WEIGHT_UNITS = {
    r"lbs?\.?|pounds?|#": KILOGRAMS_PER_POUND,
    r"st|tons?|(?:short|us)[ _]tons?": KILOGRAMS_PER_SHORT_TON,
    r"t|tonnes?|metric[ _]tons?": Decimal(1000),
    r"kgs?|kilograms?": Decimal(1),
}
QUOTE_CHARACTERS = str.maketrans(dict.fromkeys("’‘‛′ʼʹ´`", "'") | dict.fromkeys("”“„‟″ʺ˝", '"'))
COMMON_FRACTION = re.compile(r"(?<=\d) \d/\d{1,2}(?![\d.,'])| ?[¼½¾]")
POUNDS_WITH_SEPARATORS = re.compile(r"\d{1,3}(?:[, ]\d{3})+ ?(?:lb.*|pound.*|#|kg.*|kilo.*)?")


def parse_limit_values(kind: RestrictionKind, text: str) -> list[LimitValue]:
    """Return a value for each lane or alternative in `text`, in millimetres or kilograms."""
    normalized = " ".join(text.lower().translate(QUOTE_CHARACTERS).split()).replace("''", '"')
    if not normalized:
        return [SpecialValue.UNREADABLE]
    # Dropping a fraction lowers the limit, and keeps its slash from separating alternatives.
    parts = re.split(r"[|;/]", COMMON_FRACTION.sub("", normalized))
    parts = [part.strip(" :") for part in parts]
    values = [parse_limit_value(kind, part) for part in parts]
    if kind is RestrictionKind.HEIGHT and any(map(may_be_inches_or_centimeters, parts)):
        values.append(SpecialValue.UNKNOWN)
    return values


def may_be_inches_or_centimeters(text: str) -> bool:
    return bool(re.fullmatch(r"[0-9]{2,3}", text)) and int(text) in AMBIGUOUS_HEIGHTS


def parse_limit_value(kind: RestrictionKind, text: str) -> LimitValue:
    if text in UNLIMITED_WORDS:
        return SpecialValue.UNLIMITED
    if text in UNKNOWN_WORDS:
        return SpecialValue.UNKNOWN
    amount = parse_kilograms(text) if kind is RestrictionKind.WEIGHT else parse_size(kind, text)
    rounded = int(amount.to_integral_value(ROUND_HALF_UP)) if amount else 0
    return rounded or SpecialValue.UNREADABLE


def parse_size(kind: RestrictionKind, text: str) -> Decimal | None:
    text = text.replace(",", ".")
    if match := FEET_AND_INCHES.fullmatch(text):
        feet, inches = Decimal(match[1]), Decimal(match[2] or 0)
        return feet * MILLIMETERS_PER_FOOT + inches * MILLIMETERS_PER_INCH if inches < 12 else None
    if not (match := NUMBER_AND_UNIT.fullmatch(text)):
        return None
    number, unit = Decimal(match[1]), match[2]
    if unit:
        return convert_unit(number, unit, SIZE_UNITS)
    is_converted = kind is RestrictionKind.HEIGHT and is_converted_from_inches(number)
    if number < MINIMUM_BARE_FEET[kind] or is_converted:
        return number * 1000
    return number * MILLIMETERS_PER_FOOT


def is_converted_from_inches(number: Decimal) -> bool:
    """True for metres such as 6.8834: a whole number of inches, with three decimals or more."""
    return number * 100 % 1 != 0 and number * 1000 % MILLIMETERS_PER_INCH == 0


def parse_kilograms(text: str) -> Decimal | None:
    if POUNDS_WITH_SEPARATORS.fullmatch(text):
        text = re.sub(r"[, ]", "", text)
    if not (match := NUMBER_AND_UNIT.fullmatch(text.replace(",", "."))):
        return None
    number, unit = Decimal(match[1]), match[2]
    if unit:
        return convert_unit(number, unit, WEIGHT_UNITS)
    is_pounds = number >= MINIMUM_BARE_POUNDS
    return number * (KILOGRAMS_PER_POUND if is_pounds else KILOGRAMS_PER_SHORT_TON)


def convert_unit(number: Decimal, unit: str, factors: dict[str, Decimal]) -> Decimal | None:
    for pattern, factor in factors.items():
        if re.fullmatch(pattern, unit):
            return number * factor
    return None
