from tests.support.codes import extract_code
from tests.support.processes import wait_until


class SmtpInbox:
    """An aiosmtpd handler that keeps the sign-in code of each recipient."""

    def __init__(self):
        self.code_by_recipient = {}
        self.rejected_code_by_recipient = {}
        self.recipients_to_reject = set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (named by aiosmtpd)
        [recipient] = envelope.rcpt_tos
        code = extract_code(envelope.content.decode())
        if recipient in self.recipients_to_reject:
            self.recipients_to_reject.remove(recipient)
            self.rejected_code_by_recipient[recipient] = code
            return f"451 Deferred the mail to {recipient} with the subject {code}"
        self.code_by_recipient[recipient] = code
        return "250 OK"

    def reject_next_mail(self, recipient):
        self.recipients_to_reject.add(recipient)

    def wait_for_code(self, recipient):
        return wait_until(lambda: self.code_by_recipient.pop(recipient, None))
