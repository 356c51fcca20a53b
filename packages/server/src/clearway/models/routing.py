"""Trips, stored routes, passes and toll tariffs."""
