"""Interrupts the delivery of events between workers."""

from sqlalchemy import text


def terminate_listener_connections(runtime):
    with runtime.database.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )
