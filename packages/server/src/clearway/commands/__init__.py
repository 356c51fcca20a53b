"""Subcommands of the `clearway` command.

Each command imports its services when it runs. Help, usage errors and the start of a worker
process therefore do not wait for SQLAlchemy, FastAPI and Valhalla to load.
"""
