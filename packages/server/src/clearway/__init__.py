"""The Clearway server."""
