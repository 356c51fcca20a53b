"""The OpenAPI document, extended with the WebSocket that FastAPI leaves out."""

from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter

from clearway.routers.api import api_router
from clearway.schemas.community.realtime import ClientMessage, ServerMessage


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(
        title="Clearway", version=version("clearway"), separate_input_output_schemas=False
    )
    app.include_router(api_router)
    document = app.openapi()
    message_schema = TypeAdapter(ClientMessage | ServerMessage).json_schema(
        ref_template="#/components/schemas/{model}"
    )
    schemas = document["components"]["schemas"]
    document["components"]["schemas"] = message_schema.pop("$defs") | schemas
    document["paths"]["/realtime"] = {
        "get": {
            "operationId": "openRealtime",
            "summary": "WebSocket handshake",
            "responses": {
                "101": {
                    "description": "Each text frame then holds one message.",
                    "content": {"application/json": {"schema": message_schema}},
                }
            },
        }
    }
    return document
