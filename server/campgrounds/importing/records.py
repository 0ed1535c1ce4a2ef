"""The result of parsing one record of any source."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from campgrounds.choices import SourceName
from campgrounds.facts import CampgroundFacts


class SkipReason(StrEnum):
    NOT_A_CAMPGROUND = "not a campground"
    NO_RVS = "does not take RVs"
    RV_ACCESS_UNKNOWN = "RV access is not stated"
    UNNAMED = "has no name"
    SINGLE_SITE = "a single site or loop, not a park"
    GROUPS_ONLY = "for groups only"
    RESIDENTIAL = "residential or storage"
    CLOSED = "closed to the public"
    BAD_COORDINATES = "missing or implausible coordinates"
    FACILITY_MISSING = "campsite of a facility that is not in the input"
    MALFORMED = "malformed record"


@dataclass(frozen=True)
class ParsedRecord:
    source: SourceName
    external_id: str
    url: str
    facts: CampgroundFacts


@dataclass(frozen=True)
class SkippedRecord:
    source: SourceName
    external_id: str
    name: str
    reason: SkipReason
    detail: str = ""


type RecordResult = ParsedRecord | SkippedRecord


class SkipRecordError(Exception):
    def __init__(self, reason: SkipReason, detail: str = "") -> None:
        super().__init__(reason, detail)
        self.reason = reason
        self.detail = detail


def parse_or_skip(
    source: SourceName,
    external_id: str,
    name: Any,
    parse_record: Callable[[], tuple[CampgroundFacts, str]],
) -> RecordResult:
    """Run `parse_record`, which returns facts and a URL, and turn its failure into a skip."""
    label = str(name or "")
    if not external_id:
        return SkippedRecord(source, "", label, SkipReason.MALFORMED, "the record has no id")
    try:
        facts, url = parse_record()
    except SkipRecordError as error:
        return SkippedRecord(source, external_id, label, error.reason, error.detail)
    except (AttributeError, LookupError, TypeError, ValueError) as error:
        return SkippedRecord(source, external_id, label, SkipReason.MALFORMED, repr(error))
    return ParsedRecord(source, external_id, url, facts)
