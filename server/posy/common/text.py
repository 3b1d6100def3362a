import unicodedata

import regex

GRAPHEME = regex.compile(r"\X")
LINE_BREAK = regex.compile(r"\r\n?|[\u0085\u2028\u2029]")
# Control characters except tab and line feed, bidirectional embeddings, overrides and isolates,
# and zero-width spaces. Joiners stay: emoji sequences, Persian and Indic scripts need them.
REMOVED_CHARACTER = regex.compile(r"[^\P{Cc}\t\n]|[\u202a-\u202e\u2066-\u2069\u200b\ufeff]")
INVISIBLE_TEXT = regex.compile(r"[\s\p{Default_Ignorable_Code_Point}]*")


def count_graphemes(text: str) -> int:
    return len(GRAPHEME.findall(text))


def normalize_text(text: str, *, multiline: bool) -> str:
    """Return `text` in NFC, trimmed, and without control or direction-override characters."""
    text = REMOVED_CHARACTER.sub("", LINE_BREAK.sub("\n", text))
    text = unicodedata.normalize("NFC", text)
    if INVISIBLE_TEXT.fullmatch(text):
        return ""
    return text.strip() if multiline else " ".join(text.split())
