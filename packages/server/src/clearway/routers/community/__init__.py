"""Endpoints for the reports and traffic that drivers share."""
