import pytest
from django.core.exceptions import ValidationError

from setka.accounts.normalization import normalize_name, normalize_phone


@pytest.mark.parametrize(
    "phone", ["8 (916) 123-45-67", "+7 916 123 45 67", "9161234567", "79161234567", "+7\u00a0916\u2011123\u20134567"]
)
def test_normalize_phone_returns_the_canonical_form(phone):
    assert normalize_phone(phone) == "+79161234567"


def test_normalize_phone_keeps_an_area_code_that_starts_with_8():
    assert normalize_phone("812 123-45-67") == "+78121234567"


@pytest.mark.parametrize(
    "phone", ["", "12345", "+7916123456", "+791612345678", "+19161234567", "+89161234567", "+7" + "\u0669" * 10]
)
def test_normalize_phone_rejects_other_formats(phone):
    with pytest.raises(ValidationError, match="10 digits"):
        normalize_phone(phone)


def test_normalize_name_collapses_whitespace():
    assert normalize_name("  Анна\u00a0\n Кузнецова ") == "Анна Кузнецова"


@pytest.mark.parametrize("name", ["Ян", "я" * 60, "Anne-Marie O'Neil"])
def test_normalize_name_accepts_2_to_60_characters(name):
    assert normalize_name(name) == name


@pytest.mark.parametrize("name", [" Я ", "я" * 61])
def test_normalize_name_rejects_other_lengths(name):
    with pytest.raises(ValidationError, match="2 to 60"):
        normalize_name(name)


@pytest.mark.parametrize("name", ["Anna\x00", "Anna\x01", "\u200b\u200b", "\u202eAnna"], ids=ascii)
def test_normalize_name_rejects_control_and_format_characters(name):
    with pytest.raises(ValidationError, match="invisible characters"):
        normalize_name(name)
