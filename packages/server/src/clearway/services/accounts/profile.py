"""Changes a user's profile, privacy settings and preferences."""

from sqlalchemy.orm import Session

from clearway.models.accounts import UserRow
from clearway.schemas.account.users import UserUpdate
from clearway.services.accounts.users import lock_user
from clearway.services.auth.sessions import publish_account_change
from clearway.services.reports.attribution import get_public_name, set_reporter_name


def update_profile(session: Session, user: UserRow, changes: UserUpdate) -> None:
    lock_user(session, user)
    previous_public_name = get_public_name(user)
    for name, value in changes.model_dump(
        by_alias=False, exclude_none=True, exclude={"country"}
    ).items():
        setattr(user, name, value)
    if "country" in changes.model_fields_set and changes.country != user.country:
        user.country = changes.country
        publish_account_change(session, user.id)
    if get_public_name(user) != previous_public_name:
        set_reporter_name(session, user.id, get_public_name(user))
