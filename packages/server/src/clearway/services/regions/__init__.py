"""Import of an OpenStreetMap extract, and access to the active region."""
