"""The identifier that matches a user's pass to the roads that need it."""

from clearway.schemas.account.passes import PassKind


def format_pass_type(kind: PassKind, region: str) -> str:
    return f"{kind}:{region}"
