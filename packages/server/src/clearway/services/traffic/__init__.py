"""Live and learned speeds, from probes and reports."""
