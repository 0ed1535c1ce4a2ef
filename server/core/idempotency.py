"""Creation by client UUID: a replay of a committed write returns the first result."""

from collections.abc import Callable
from uuid import UUID

from django.db import connection, models, transaction

from core.errors import ApiError


def create_once[Row: models.Model](
    owned_rows: models.QuerySet[Row], row_id: UUID, create_row: Callable[[], Row]
) -> Row:
    """Return the row `row_id` of `owned_rows`, calling `create_row` only if it does not exist."""
    with transaction.atomic():
        # A replay may arrive while the first request is still running.
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(row_id)])
        existing_row = owned_rows.filter(pk=row_id).first()
        if existing_row is not None:
            return existing_row
        if owned_rows.model._base_manager.filter(pk=row_id).exists():
            raise ApiError(409, "id_in_use", f"The id {row_id} belongs to another record.")
        return create_row()
