"""Keeps the development endpoints private when API_HOST opens the API to a phone."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request

from clearway.errors import ErrorCode, NotFoundError


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError(ErrorCode.NOT_FOUND, "/dev answers loopback clients only.")


def create_dev_router() -> APIRouter:
    return APIRouter(
        prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False
    )
