"""Development tooling. The wheel contains none of it."""
