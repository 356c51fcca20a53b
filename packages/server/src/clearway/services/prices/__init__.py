"""Prices from drivers and from operators' files."""
