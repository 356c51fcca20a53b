"""Community reports, from submission to expiry."""
