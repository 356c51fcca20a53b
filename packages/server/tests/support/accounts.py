"""Fixtures that create signed-in users."""
