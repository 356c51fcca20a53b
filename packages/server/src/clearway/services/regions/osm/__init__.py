"""Readers of OpenStreetMap extracts, one module for each kind of feature."""
