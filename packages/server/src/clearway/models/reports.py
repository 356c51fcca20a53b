"""Reports, votes, flags and country features."""
