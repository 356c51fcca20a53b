"""Learns time-of-week speeds from past traversals."""
