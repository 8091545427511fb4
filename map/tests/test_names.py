import pytest

from aangan_map import names


@pytest.mark.parametrize(
    ("office_name", "expected"),
    [
        ("Jayanagar H.O", "Jayanagar"),
        ("BINJHBAILA S.O.", "Binjhbaila"),
        ("Vidyanagar S.O(Ballari)", "Vidyanagar"),
        ("Saket SO South Delhi", "Saket"),
        ("Lajpat Nagar South Delhi SO", "Lajpat Nagar"),
        ("Thygarayanagar South NDS.O", "Thygarayanagar South"),
        ("Bandra(East) S.O", "Bandra East"),
        ("Koramangala VI Bk S.O", "Koramangala VI Block"),
        ("Dwarka Sec-6 S.O", "Dwarka Sector 6"),
        ("HSR Layout S.O", "HSR Layout"),
    ],
)
def test_clean_office_name(office_name, expected):
    assert names.clean_office_name(office_name) == expected


def test_clean_name_removes_diacritics():
    assert names.clean_name("Karol Bāgh") == "Karol Bagh"


def test_general_post_office_is_mail_facility():
    assert names.is_mail_facility(names.clean_office_name("Hyderabad G.P.O."))


@pytest.mark.parametrize(
    ("first", "second"),
    [("Andheri East", "Andheri West"), ("Sector 1", "Sector 11"), ("Phase I", "Phase II")],
)
def test_phonetic_key_separates_parts_of_one_neighborhood(first, second):
    assert names.create_phonetic_key(first) != names.create_phonetic_key(second)


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Kripalpur Harijan Tola", True), ("Chamarajanagar", False), ("Dombivali", False)],
)
def test_has_caste_slur(name, expected):
    assert names.has_caste_slur(name) is expected


@pytest.mark.parametrize(
    ("name", "expected"), [("मुंबई", True), ("மும்பை", True), ("دہلی", True), ("Мумбаи", False)]
)
def test_is_in_indian_script(name, expected):
    assert names.is_in_indian_script(name) is expected
