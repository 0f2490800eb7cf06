from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from config.settings import DATA_DIRECTORY


class RecipientFileBackend(BaseEmailBackend):
    """Keeps the body of each recipient's latest message in DATA_DIRECTORY/mail/<address>."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        mail_directory = DATA_DIRECTORY / "mail"
        mail_directory.mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            for recipient in message.recipients():
                # The rename is atomic, so a test never reads a partial message.
                partial_path = mail_directory / f"{recipient}.partial"
                partial_path.write_text(str(message.body))
                partial_path.replace(mail_directory / recipient)
        return len(email_messages)


class ConsoleSubjectBackend(BaseEmailBackend):
    """Prints one line for each message. The subject holds the sign-in code."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            print(f"Email to {', '.join(message.recipients())}: {message.subject}")
        return len(email_messages)
