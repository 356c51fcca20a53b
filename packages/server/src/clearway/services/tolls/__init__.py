"""Toll tariffs and the toll of a route."""
