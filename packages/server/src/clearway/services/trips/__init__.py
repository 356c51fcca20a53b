"""Trips, from planning to deletion."""
