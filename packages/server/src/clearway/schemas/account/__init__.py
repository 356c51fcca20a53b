"""JSON bodies for sign-in and a user's own data."""
