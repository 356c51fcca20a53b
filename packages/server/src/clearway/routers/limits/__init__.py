"""Limits that refuse a request before its endpoint runs."""
