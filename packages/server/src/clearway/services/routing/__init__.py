"""Route options with guidance, their refresh during a drive, and the road ahead."""
