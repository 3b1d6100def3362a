import pytest
from rest_framework.exceptions import ValidationError

from posy.common.fields import LatitudeField, TextField
from posy.common.models import BlockedTerm

FAMILY_EMOJI = "👩‍👩‍👧‍👦"


def get_error_code(field, value):
    with pytest.raises(ValidationError) as error:
        field.run_validation(value)
    return error.value.detail[0].code


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("Ana\u202e", "Ana"),
        ("  Ana\u00a0 Rita\n", "Ana Rita"),
        ("Ine\u0302s", "Inês"),
        ("A\x00na", "Ana"),
        ("ليلى", "ليلى"),
        ("\ufeffAna", "Ana"),
    ],
)
def test_text_field_normalizes_single_line_text(typed, expected):
    assert TextField(max_graphemes=40).run_validation(typed) == expected


def test_multiline_text_field_converts_windows_line_breaks():
    assert TextField(max_graphemes=40, multiline=True).run_validation("a\r\nb") == "a\nb"


def test_text_field_accepts_text_at_the_grapheme_limit():
    assert TextField(max_graphemes=300).run_validation(FAMILY_EMOJI * 300) == FAMILY_EMOJI * 300


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        (FAMILY_EMOJI * 11, "too_long"),
        ("a" + "\u0301" * 200, "too_long"),
        ("\u3164\u200d", "blank"),
        ("a\ud800", "surrogate_characters_not_allowed"),
    ],
    ids=["graphemes", "combining marks", "invisible", "lone surrogate"],
)
def test_text_field_refuses_invalid_text(typed, expected):
    assert get_error_code(TextField(max_graphemes=10), typed) == expected


@pytest.mark.parametrize("typed", ["Buy CRYPTO!", "ｃｒｙｐｔｏ", "cry\u00adpto"])
def test_public_text_field_refuses_a_blocked_term(db, typed):
    BlockedTerm.objects.create(term="crypto")

    assert get_error_code(TextField(max_graphemes=40, public=True), typed) == "blocked_term"


def test_public_text_field_accepts_a_word_that_contains_a_blocked_term(db):
    BlockedTerm.objects.create(term="crypto")

    assert TextField(max_graphemes=40, public=True).run_validation("Cryptography") == "Cryptography"


def test_latitude_field_rounds_to_two_decimals():
    assert LatitudeField().run_validation(38.71667) == 38.72


def test_latitude_field_refuses_nan():
    assert get_error_code(LatitudeField(), "NaN") == "invalid"
