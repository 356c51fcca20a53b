"""Upload of price and tariff files by moderators."""

from fastapi import APIRouter, UploadFile

from clearway.schemas.pois import PriceImportKind, PriceImportSummary

router = APIRouter(tags=["pois"])


@router.post("/price-imports/{kind}")
def import_prices(kind: PriceImportKind, files: list[UploadFile]) -> PriceImportSummary:
    raise NotImplementedError
