"""Database tables. Importing this package registers all of them on `Base.metadata`."""

from clearway.models import accounts, prices, regions, reports, routing, traffic, voice_packs

__all__ = ["accounts", "prices", "regions", "reports", "routing", "traffic", "voice_packs"]
