"""Compares text regardless of letter case, character width, spacing and language."""

import re
import unicodedata

from django.conf import settings
from django.utils import translation


def fold_text(text: str) -> str:
    """Return text in lower case and half width, with single spaces. ㎡ and m² become m2."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())


def build_text_key(text: str) -> str:
    """Return only the letters and digits of the folded text."""
    return re.sub(r"[\W_]", "", fold_text(text))


def list_translations(lazy_text: object) -> list[str]:
    translations = []
    for language, _ in settings.LANGUAGES:
        with translation.override(language):
            translations.append(str(lazy_text))
    return translations
