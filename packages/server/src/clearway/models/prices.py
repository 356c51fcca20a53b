"""Fuel and parking prices."""
