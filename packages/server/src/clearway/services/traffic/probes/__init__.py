"""Turns drivers' GPS fixes into timed edge traversals and live speeds."""
