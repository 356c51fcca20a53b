"""Endpoints for sign-in and a user's own data."""
