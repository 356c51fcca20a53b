"""Logs and metrics of the production server."""
