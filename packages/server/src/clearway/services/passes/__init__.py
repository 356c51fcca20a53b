"""Passes for HOV roads, vignette roads and restricted zones."""
