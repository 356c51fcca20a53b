"""Request and response bodies. `openapi.json` is generated from them."""
