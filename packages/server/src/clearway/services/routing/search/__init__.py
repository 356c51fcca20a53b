"""Finds the paths that suit a driver's preferences, passes and closures."""
