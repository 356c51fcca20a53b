"""Delivery of report events to the WebSocket clients of one worker."""
