import textwrap
from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class TerminalEmailBackend(BaseEmailBackend):
    """Prints each message's recipient and text, without the MIME headers and transfer encoding."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            body = textwrap.indent(str(message.body), "    ")
            print(f"\nMail to {', '.join(message.to)}:\n{body}\n", flush=True)
        return len(email_messages)
