from uuid import UUID

from django.db.models import QuerySet

from trips.models import Trip


def select_trips_with_campground(campground_id: UUID) -> QuerySet[Trip]:
    return Trip.objects.filter(stops__contains=[{"campgroundId": str(campground_id)}])
