"""Dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends

from clearway.models.accounts import UserRow


def find_current_user() -> UserRow | None:
    return None


def require_user() -> UserRow:
    raise NotImplementedError


OptionalUserDep = Annotated[UserRow | None, Depends(find_current_user)]
UserDep = Annotated[UserRow, Depends(require_user)]
ModeratorDep = Annotated[UserRow, Depends(require_user)]
