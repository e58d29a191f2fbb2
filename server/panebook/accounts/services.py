import math
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.translation import gettext as _

from panebook.accounts.errors import EmailLockedError, WrongCodeError
from panebook.accounts.models import SignInChallenge, User
from panebook.accounts.tasks import enqueue_mail
from panebook.common.transactions import open_write_transaction

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5
# How long the failure count outlives an expired code.
CHALLENGE_RETENTION = timedelta(days=1)


def send_sign_in_code(email: str) -> None:
    """Replace the code of email and mail it. The failure count is unchanged."""
    _delete_expired_challenges()
    code = f"{secrets.randbelow(10**6):06d}"
    body = _(
        "Your Panebook sign-in code is %(code)s.\n\n"
        "It works for 10 minutes. If you did not ask for it, you can ignore this message."
    )
    # If the mail cannot be enqueued, the rollback keeps the previous code valid.
    with open_write_transaction():
        SignInChallenge.objects.update_or_create(
            email=email,
            defaults={
                "code_hash": _hash_code(email, code),
                "expires_at": timezone.now() + CODE_LIFETIME,
            },
        )
        enqueue_mail(email, _("Your Panebook sign-in code"), body % {"code": code})


@contextmanager
def consume_sign_in_code(email: str, code: str) -> Iterator[User]:
    """Yield the user of email, who is created at the first sign-in. Raises WrongCodeError.

    If the block raises, code stays valid for a retry.
    """
    with open_write_transaction():
        if _record_attempt(email, code):
            yield User.objects.get_or_create(email=email)[0]
            return
    # Raised after the commit, because a rollback would undo the failure count.
    raise WrongCodeError


def revoke_tokens(user: User) -> None:
    User.objects.filter(id=user.id).update(token_version=F("token_version") + 1)


def _delete_expired_challenges() -> None:
    now = timezone.now()
    expired_challenges = SignInChallenge.objects.filter(expires_at__lt=now - CHALLENGE_RETENTION)
    expired_challenges.exclude(locked_until__gt=now).delete()


def _record_attempt(email: str, code: str) -> bool:
    challenge = SignInChallenge.objects.select_for_update().get_or_create(email=email)[0]
    now = timezone.now()
    if challenge.locked_until and now < challenge.locked_until:
        remaining_minutes = math.ceil((challenge.locked_until - now) / timedelta(minutes=1))
        raise EmailLockedError(remaining_minutes=remaining_minutes)

    is_current = now < challenge.expires_at
    if is_current and constant_time_compare(challenge.code_hash, _hash_code(email, code)):
        challenge.delete()
        return True

    challenge.failure_count += 1
    if challenge.failure_count == MAX_FAILURE_COUNT:
        challenge.failure_count = 0
        challenge.locked_until = now + LOCKOUT_DURATION
    challenge.save()
    return False


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
