import logging

from celery import shared_task
from django.core.mail import send_mail
from kombu.exceptions import OperationalError

from panebook.accounts.errors import MailUnavailableError

logger = logging.getLogger(__name__)


# smtplib.SMTPException is a subclass of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, retry_backoff_max=120, max_retries=8)
def deliver_mail(recipient: str, subject: str, body: str) -> None:
    send_mail(subject, body, from_email=None, recipient_list=[recipient])


def enqueue_mail(recipient: str, subject: str, body: str) -> None:
    """Raises MailUnavailableError if the broker is unreachable."""
    try:
        # argsrepr keeps the body, which can hold a sign-in code, out of the worker's log.
        deliver_mail.apply_async((recipient, subject, body), argsrepr="(redacted)")  # type: ignore[call-arg]
    except OperationalError as error:
        logger.warning("Enqueueing mail failed: %r", error)
        raise MailUnavailableError from error
