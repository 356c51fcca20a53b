"""The Valhalla routing engine. No other package imports `valhalla`."""
