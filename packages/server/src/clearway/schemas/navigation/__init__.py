"""JSON bodies for search, routes, trips, stops and voices."""
