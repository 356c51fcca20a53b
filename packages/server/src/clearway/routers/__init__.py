"""HTTP and WebSocket endpoints: parse, authorize, call one service."""
