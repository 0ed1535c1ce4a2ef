"""What an agency's prose says about RVs, read one sentence at a time."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from campgrounds.facts import NO_TRAILERS_LENGTH_M
from campgrounds.importing import values
from campgrounds.importing.names import compile_pattern

MOTORHOME = r"(?:\bRV['’]?s?\b|\bmotor ?homes?\b|recreational vehicles?|\brigs?\b)"
TRAILER = r"(?:(?<!horse )(?<!boat )\btrailers?\b|\btowed units?\b)"
RV = rf"(?:{MOTORHOME}|{TRAILER})"
LENGTH = r"(\d{2,3}) ?(?:feet|foot|ft|['′])"
PROHIBITED = r"(?:are )?(?:not (?:allowed|permitted)|prohibited)"
# "No RV hookups" and "no trailers over 20 feet" still admit some.
NOT_QUALIFIED = r"(?![ /-]*(?:hook|dump|over|longer|parking))"

NEGATION = compile_pattern(
    r"\b(no|not|cannot|(?<!with and )without|nor|prohibited|bring|pack in)\b|n['’]t\b"
)
RV_MENTION = compile_pattern(RV)
MOTORHOME_MENTION = compile_pattern(MOTORHOME)
RV_OFFER = compile_pattern(
    rf"\bRV(/tent)? ((camp)?sites|hook-?ups)|{RV} up to|{RV}.{{0,30}} are allowed"
    rf"|\b(accomm?odates?|available for|suitable for) [^.]{{0,40}}{RV}"
)
LENGTH_LIMIT = compile_pattern(
    rf"{MOTORHOME} (?:exceeding|over|longer than) {LENGTH} (?:in length )?{PROHIBITED}"
)
RV_REFUSAL = compile_pattern(
    rf"\bno ({TRAILER},? (or |and )?)?{MOTORHOME}{NOT_QUALIFIED}"
    rf"|{MOTORHOME}(,| and| or| campers| trailers)* {PROHIBITED}"
    rf"|(not (suitable|recommended) for|not accommodate) ({TRAILER},? (or |and )?)?{MOTORHOME}"
    r"(?! (with|over))"
)
TRAILER_REFUSAL = compile_pattern(
    rf"\bno {TRAILER}{NOT_QUALIFIED}|{TRAILER} {PROHIBITED}"
    rf"|(not (suitable|recommended) for|not accommodate) {TRAILER}"
    r"(?! (with|over))"
)
PART_OF_PARK = compile_pattern(r"\b(group|loop|walk-in)\b")
SITE_LENGTH_PATTERNS = (
    LENGTH_LIMIT,
    compile_pattern(rf"max(?:imum|\.)? (?:\w+ ){{0,3}}length\D{{0,30}}{LENGTH}"),
    compile_pattern(rf"(?:{RV}|spurs?\b).{{0,40}}?(?:up to|less than|from \d+ to) {LENGTH}"),
    compile_pattern(rf"{MOTORHOME}.{{0,60}}?not exceed {LENGTH}"),
    compile_pattern(rf"largest (?:site|space)\D{{0,30}}{LENGTH}"),
)


@dataclass(frozen=True)
class RvStatements:
    mentions_rvs: bool
    offers_rv_sites: bool
    refuses_rvs: bool
    max_site_length_m: float | None
    max_trailer_length_m: float | None


def split_sentences(text: str) -> list[str]:
    return re.split(r"(?<=[.!?])\s+|\n", text)


def parse_rv_statements(sentences: Sequence[str]) -> RvStatements:
    """A caveat such as "will not accommodate larger RVs" still means that some RVs fit."""
    mentions = [sentence for sentence in sentences if RV_MENTION.search(sentence)]
    general_rules = [sentence for sentence in mentions if not PART_OF_PARK.search(sentence)]
    refuses_trailers = any(map(TRAILER_REFUSAL.search, general_rules))
    mentions_motorhomes = any(map(MOTORHOME_MENTION.search, mentions))
    return RvStatements(
        mentions_rvs=bool(mentions),
        offers_rv_sites=any(map(is_rv_offer, mentions)),
        refuses_rvs=(
            any(map(RV_REFUSAL.search, general_rules))
            or (refuses_trailers and not mentions_motorhomes)
        ),
        max_site_length_m=_parse_site_length(sentences),
        max_trailer_length_m=NO_TRAILERS_LENGTH_M if refuses_trailers else None,
    )


def is_rv_offer(sentence: str) -> bool:
    """True for "sites accommodate RVs", and for "RVs over 21 feet are not permitted"."""
    is_affirmative = RV_OFFER.search(sentence) and not NEGATION.search(sentence)
    return bool(is_affirmative or LENGTH_LIMIT.search(sentence))


def _parse_site_length(sentences: Sequence[str]) -> float | None:
    lengths = (
        values.convert_site_length(match[1])
        for sentence in sentences
        for pattern in SITE_LENGTH_PATTERNS
        for match in pattern.finditer(sentence)
    )
    return max(filter(None, lengths), default=None)
