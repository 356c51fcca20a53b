"""Live and learned speeds."""
