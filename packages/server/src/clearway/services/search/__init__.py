"""Place search and reverse geocoding."""
