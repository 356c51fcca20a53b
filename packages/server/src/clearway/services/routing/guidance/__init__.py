"""Describes a path for the driver: steps, lanes, limits, hazards and traffic."""
