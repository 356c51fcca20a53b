"""Builds the search tables during a region import."""
