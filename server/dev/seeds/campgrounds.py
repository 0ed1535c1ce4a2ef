"""Imports the development region's parks. Only the invented ones get invented content."""

import random
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

from django.core.management import call_command
from django.utils import timezone

from accounts.models import User
from campgrounds.choices import Amenity
from campgrounds.facts import CampgroundFacts
from campgrounds.models import Campground
from campgrounds.services import apply_community_facts
from dev.region import get_region_file, uses_demo_region
from reviews.models import Carrier, Review, Tip
from reviews.services import refresh_review_summary

CONTENT = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
CARRIER_SPEED_FACTORS = {
    Carrier.VERIZON: 1.0,
    Carrier.ATT: 0.6,
    Carrier.T_MOBILE: 1.4,
    Carrier.STARLINK: 2.5,
}


def seed() -> None:
    call_command("import_campgrounds", str(get_region_file()))
    if not uses_demo_region():
        return
    authors = [
        User.objects.create(email=f"rver{index}@example.com", display_name=name, verified=True)
        for index, name in enumerate(CONTENT["authors"])
    ]
    for name, content in CONTENT["parks"].items():
        campground = Campground.objects.get(name__startswith=name)
        generator = random.Random(name)
        if "discounts" in content:
            facts = CampgroundFacts(discounts=dict.fromkeys(content["discounts"], True))
            apply_community_facts(campground.id, facts)
        _create_reviews(campground, content, authors, generator)
        for category, text in content.get("tips", []):
            Tip.objects.create(
                campground=campground,
                user=generator.choice(authors),
                category=category,
                text=text,
                created_at=timezone.now() - timedelta(days=generator.uniform(2, 300)),
            )
        refresh_review_summary(campground.id)


def _create_reviews(
    campground: Campground, content: dict[str, Any], authors: list[User], generator: random.Random
) -> None:
    """Write the park's own reviews as the newest, then stock texts for its other ratings."""
    style = "hookups" if Amenity.ELECTRIC in campground.amenities else "dry"
    stock_texts = {
        int(stars): generator.sample(texts, len(texts)) for stars, texts in CONTENT[style].items()
    }
    ratings = [
        *content.get("reviews", []),
        *[(stars, stock_texts[stars].pop()) for stars in content.get("stars", [])],
    ]
    created_at = timezone.now()
    for author, (stars, text) in zip(generator.sample(authors, len(ratings)), ratings, strict=True):
        created_at -= timedelta(days=generator.uniform(2, 30))
        carrier, speed_factor = generator.choice(list(CARRIER_SPEED_FACTORS.items()))
        has_speed = "mbps" in content and generator.random() < 0.85
        speed = content.get("mbps", 0) * speed_factor * generator.uniform(0.75, 1.25)
        Review.objects.create(
            campground=campground,
            user=author,
            text=text,
            overall=stars,
            sewer=_vary_score(stars, generator) if Amenity.SEWER in campground.amenities else None,
            water=_vary_score(stars, generator) if Amenity.WATER in campground.amenities else None,
            spacing=_vary_score(stars, generator),
            down_mbps=round(speed, 1) if has_speed else None,
            carrier=carrier if has_speed else None,
            tow_parking=generator.random() < stars / 5.5,
            created_at=created_at,
        )


def _vary_score(stars: int, generator: random.Random) -> int:
    return min(max(stars + generator.choice([-1, 0, 0, 1]), 1), 5)
