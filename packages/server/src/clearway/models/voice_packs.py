"""Recorded voice packs."""
