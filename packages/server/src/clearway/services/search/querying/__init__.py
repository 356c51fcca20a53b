"""Matches a query against the index, and ranks places, addresses and intersections."""
