import sys

from alembic import command

from clearway.database import create_alembic_config


def test_migrations_from_an_empty_database_match_the_models(database, capsys):
    config = create_alembic_config(database)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out
