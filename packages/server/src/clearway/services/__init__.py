"""Business rules, one package per feature."""
