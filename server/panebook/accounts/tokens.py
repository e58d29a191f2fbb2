from datetime import timedelta

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from panebook.accounts.errors import InvalidTokenError
from panebook.accounts.models import User
from panebook.common.queries import CompiledQuery, Parameter

USER_QUERY = CompiledQuery(
    User.objects.filter(id=Parameter("id"), token_version=Parameter("token_version"))
)


class SessionToken(AccessToken):
    lifetime = timedelta(days=30)


def issue_token(user: User) -> str:
    token = SessionToken.for_user(user)
    token["version"] = user.token_version
    return str(token)


def get_token_user(encoded_token: str) -> User:
    """Raises InvalidTokenError if encoded_token is malformed, expired or revoked."""
    try:
        # simplejwt annotates the encoded string as Token.
        token = SessionToken(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError from error
    users = USER_QUERY.fetch_records(id=token["user_id"], token_version=token["version"])
    if not users:
        raise InvalidTokenError
    return users[0]
