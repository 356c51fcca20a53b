"""User profiles, data export and account deletion."""
