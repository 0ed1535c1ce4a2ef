"""What the name and the operator of a campground say about it."""

import re

from campgrounds.choices import ParkType
from campgrounds.importing.records import SkipReason, SkipRecordError


def compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.IGNORECASE)


RV_NAME = compile_pattern(r"\bR\.?V\.?s?\b|\bKOA\b|travel trailer|motor ?coach|motor ?home")
CAMPGROUND_NAME = compile_pattern(r"\bcampground\b")
CAMPING_NAME = compile_pattern(rf"{RV_NAME.pattern}|camp")
SINGLE_SITE_NAME = compile_pattern(
    r"^#?[a-z]?-?\d+[a-z]?$|^[a-z]$|^(loop|area|section|lot) #?(\d+|[a-z])$|^[a-z] loop$"
    r"|\b(camp ?site|site|space|pitch|yellow post) ?#? ?[a-z]?\d+[a-z]?\b"
    r"|^((north|south|east|west|upper|lower) )?loop( [\d-]+)?$|^(rv|tent) sites?$"
)
GROUP_NAME = compile_pattern(
    r"\b(group|grp)\b|\b(scout|bible|church|youth) (camp|ranch|reservation)"
)
FAMILY_NAME = compile_pattern(r"(\band|&) group|\bgroup (and|&)")
RESIDENTIAL_NAME = compile_pattern(r"mobile ?(home|estate|manor|park|village)|manufactured|\bMHP\b")
STORAGE_NAME = compile_pattern(r"\bstorage\b|\bdump station\b|\bRV (sales|dump)\b")
PARK_NAME = compile_pattern(r"\b(park|resort|camp\w*|KOA)\b")
CLOSED_NAME = compile_pattern(r"\bclosed\b|^former\b|\babandoned\b")

KOA = compile_pattern(r"\bKOA\b|kampgrounds? of america|\bkoa\.com")
PUBLIC_TYPE_PATTERNS = {
    ParkType.BLM: compile_pattern(r"\bBLM\b|bureau of land management|\bLTVA\b"),
    ParkType.CORPS_OF_ENGINEERS: compile_pattern(r"\bUSACE\b|\bA?COE\b|corps? of engineers"),
    ParkType.STATE: compile_pattern(
        r"\bstate (park|forest|recreation|beach|of\b)|\b(DNR|DCNR|OPRD|NYDEC|NYSDEC)\b"
        r"|(department|dept\.?|division) of (natural resources|conservation|environmental)"
        r"|(department|dept\.?|division) of (fish|wildlife)|parks (&|and) wildlife"
        r"|(idaho|oregon|california|north carolina|maryland) (\w+ of )?park|stateparks"
    ),
    ParkType.FOREST_SERVICE: compile_pattern(
        r"\bU?SFS\b|\bUSDA\b|forest service|national (forest|grassland)|\bfs\.fed\.us"
    ),
    ParkType.NATIONAL_PARK: compile_pattern(
        r"\bNPS\b|national (parks?|seashore|lakeshore|preserve)\b"
    ),
    ParkType.COUNTY: compile_pattern(
        r"\b(city|town|village|county) of\b|\bmunicipal\b|\b(county|city|township) park\b"
        r"|\bcounty( parks| public works|$)"
    ),
}
COMMERCIAL_NAME = compile_pattern(r"\bR\.?V\.? (park|resort|village|ranch|stop|hookup)|\bresort\b")


def check_park_name(name: str) -> None:
    """Raise SkipRecordError when `name` shows that a traveller cannot stay there."""
    if CLOSED_NAME.search(name):
        raise SkipRecordError(SkipReason.CLOSED)
    if SINGLE_SITE_NAME.search(name):
        raise SkipRecordError(SkipReason.SINGLE_SITE)
    if GROUP_NAME.search(name) and not FAMILY_NAME.search(name):
        raise SkipRecordError(SkipReason.GROUPS_ONLY)
    is_residential = RESIDENTIAL_NAME.search(name) and not CAMPING_NAME.search(name)
    is_storage = STORAGE_NAME.search(name) and not PARK_NAME.search(name)
    if is_residential or is_storage:
        raise SkipRecordError(SkipReason.RESIDENTIAL)


def derive_park_types(
    name: str, operator: str, website: str = "", is_commercial: bool = False
) -> list[str]:
    """Return the types that the first conclusive text implies, or [] when none does."""
    if any(KOA.search(text) for text in (name, operator, website)):
        return [ParkType.KOA.value, ParkType.PRIVATE.value]
    has_commercial_name = COMMERCIAL_NAME.search(name) is not None
    # "Zion National Park RV Resort" is named after its neighbour, not its operator.
    texts = [operator, website] if has_commercial_name else [operator, website, name]
    for text in texts:
        for park_type, pattern in PUBLIC_TYPE_PATTERNS.items():
            if pattern.search(text):
                return [park_type.value]
    return [ParkType.PRIVATE.value] if is_commercial or has_commercial_name else []
