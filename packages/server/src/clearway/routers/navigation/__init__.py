"""Endpoints for search, routes, trips, stops and voices."""
