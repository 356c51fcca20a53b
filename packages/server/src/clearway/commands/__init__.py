"""Subcommands of the `clearway` command."""
