"""The field rules, which mirror the app's. Lengths count code points."""

import unicodedata

MAX_LOCATION_NAME_LENGTH = 120
MAX_ADDRESS_LENGTH = 500
MAX_HOMEPAGE_LENGTH = 2000
MAX_PHONE_LENGTH = 40
MAX_EMAIL_LENGTH = 254
MAX_INFO_TEXT_LENGTH = 5000
MAX_CATEGORY_NAME_LENGTH = 40
MAX_ICON_KEY_LENGTH = 40
MAX_PHOTO_EDGE_PIXELS = 2048
# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1

RESERVED_CATEGORY_NAME = "uncategorised"

# Python, PostgreSQL and JSON Schema all evaluate these patterns. They disagree on \s, \d and
# flags, so every character class is explicit.
HOMEPAGE_PATTERN = r"^[Hh][Tt][Tt][Pp][Ss]?://[^ \t-\r]+\Z"
EMAIL_PATTERN = r"^[^@ \t-\r]+@[^@ \t-\r][^@. \t-\r]*\.[^@ \t-\r]+\Z"
PHONE_PATTERN = r"^[ +()-]*([0-9][ +()-]*){4,20}\Z"
COLOR_HEX_PATTERN = r"^#[0-9A-Fa-f]{6}\Z"

# What JavaScript's trim removes. str.strip also removes U+001C-001F and U+0085, and keeps U+FEFF.
JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def trim_text(text: str) -> str:
    return text.strip(JAVASCRIPT_WHITESPACE)


def fold_category_name(name: str) -> str:
    """Return the form in which category names are compared."""
    return unicodedata.normalize("NFKC", trim_text(name)).lower()
