import re

from django.core import mail

from tests.support.api import request_code


def extract_code(text):
    return re.search(r"code is ([0-9]{6})\b", text)[1]


def receive_code(device, email):
    """Request a code from the in-process server, and return it from the mail."""
    request_code(device, email).raise_for_status()
    return extract_code(mail.outbox[-1].body)


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
