"""Sign-in codes, their delivery, and sessions."""
