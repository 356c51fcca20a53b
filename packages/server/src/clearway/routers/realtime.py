"""The WebSocket that streams report events."""

from fastapi import APIRouter

router = APIRouter(tags=["realtime"])
