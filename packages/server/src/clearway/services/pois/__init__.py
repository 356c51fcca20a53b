"""Fuel stations, chargers and parking lots along a route or near a position."""
