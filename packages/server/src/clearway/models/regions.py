"""The imported region and its map data."""
