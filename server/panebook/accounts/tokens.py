from datetime import timedelta

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from panebook.accounts.errors import InvalidTokenError
from panebook.accounts.models import User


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
        return User.objects.get(id=token["user_id"], token_version=token["version"])
    except (TokenError, User.DoesNotExist) as error:
        raise InvalidTokenError from error
