"""Reduces typed text to the characters that the normalizer's rules know."""

import re
import unicodedata

# Applied before NFKD, which would turn "™" into "TM" and "1½" into "11/2".
_REPLACEMENTS = str.maketrans(
    {
        **dict.fromkeys("™®©℠\u00ad\u200b", ""),
        **dict.fromkeys("‘’ʼ`´′", "'"),
        **dict.fromkeys("“”„″", '"'),
        **dict.fromkeys("‐‑‒–−", "-"),
        **{"—": " - ", "×": "x", "•": ",", "·": ",", "。": ".", "、": ",", "【": "[", "】": "]"},
        **{"½": " 1/2", "¼": " 1/4", "¾": " 3/4", "⅓": " 1/3", "⅔": " 2/3", "⅛": " 1/8"},
        **{"ß": "ss", "æ": "ae", "Æ": "Ae", "œ": "oe", "Œ": "Oe", "ø": "o", "Ø": "O"},
        **{"ł": "l", "Ł": "L", "đ": "d", "Đ": "D", "ı": "i", "ñ": "ny", "ç": "s"},
    }
)
_NUMERO_SIGN = re.compile(r"\b[Nn]\.?[º°]|№")
_MICROGRAM = re.compile(r"[µμ]g")
_STAR_RATING = re.compile(r"(?<=\d)[★⭐]")
_FINAL_E_ACUTE = re.compile(r"(?<=[a-z])ée?(?=s?\b)")


def simplify_word(word: str) -> str:
    """Return `word` without accents, and with a space for each emoji or non-Latin letter."""
    word = unicodedata.normalize("NFC", word)
    word = _NUMERO_SIGN.sub("#", word).replace("º", "°")
    word = _MICROGRAM.sub("mcg", word)
    word = _STAR_RATING.sub(" stars", word)
    word = _FINAL_E_ACUTE.sub("ay", word)
    decomposed = unicodedata.normalize("NFKD", word.translate(_REPLACEMENTS))
    return " ".join("".join(map(_simplify_character, decomposed)).split())


def _simplify_character(character: str) -> str:
    if unicodedata.combining(character):
        return ""
    is_currency = unicodedata.category(character) == "Sc"
    return character if character.isascii() or is_currency or character in "°±" else " "
