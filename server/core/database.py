from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool before a slow call. A later query takes one."""
    if not connection.in_atomic_block:
        connection.close()
