"""Fixtures that import small ASCII maps."""
