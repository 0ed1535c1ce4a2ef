import psycopg
from django.core.management import CommandError
from django.db import connection
from psycopg import sql


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise CommandError(
            "PostgreSQL is not reachable: start it, or set DATABASE_URL to a running server."
        ) from error


def create_database_if_absent() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_maintenance_database() as maintenance:
        row = maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone()
        if row is None:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database() -> None:
    name = sql.Identifier(connection.settings_dict["NAME"])
    with connect_to_maintenance_database() as maintenance:
        maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
