from django.db.models import F, FloatField, OuterRef, QuerySet, Subquery
from django.db.models.fields.json import KT
from django.db.models.functions import Abs, Cast

from campgrounds.selectors import select_listed_campgrounds
from moderation.models import SubmissionState, Suggestion

# About 500 m.
NEARBY_RADIUS_DEG = 0.005


def select_pending_suggestions() -> QuerySet[Suggestion]:
    """Each has `nearby_park_name`, which is None for a correction because it has no position."""
    lat, lng = OuterRef("lat"), OuterRef("lng")
    nearby_parks = (
        select_listed_campgrounds()
        .filter(
            lat__range=(lat - NEARBY_RADIUS_DEG, lat + NEARBY_RADIUS_DEG),
            lng__range=(lng - NEARBY_RADIUS_DEG, lng + NEARBY_RADIUS_DEG),
        )
        .alias(offset_deg=Abs(F("lat") - lat) + Abs(F("lng") - lng))
        .order_by("offset_deg")
    )
    return (
        Suggestion.objects.filter(state=SubmissionState.PENDING)
        .select_related("user", "campground")
        .alias(lat=Cast(KT("facts__lat"), FloatField()), lng=Cast(KT("facts__lng"), FloatField()))
        .annotate(nearby_park_name=Subquery(nearby_parks.values("name")[:1]))
    )
