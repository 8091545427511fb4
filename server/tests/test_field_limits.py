"""The boundaries of each request field."""

import pytest
from pydantic import ValidationError

from aangan.agreements.schemas import AgreementTerms
from aangan.applications.schemas import ApplicationRequest
from aangan.jobs.schemas import JobCreateRequest
from aangan.professionals.schemas import ProfileRequest
from aangan.schemas.fields import Schedule, Shift
from aangan.schemas.text import normalize_line, normalize_text
from tests.support.factories import SCHEDULE, build_job_body, build_profile_body, build_terms

SHIFT = {"startHour": 7, "endHour": 9}
VALID_BODIES = {
    AgreementTerms: build_terms(),
    JobCreateRequest: build_job_body(),
    ProfileRequest: build_profile_body(),
    Schedule: SCHEDULE,
    Shift: SHIFT,
}

# Schema, field, accepted values, rejected values.
FIELD_LIMITS = [
    (JobCreateRequest, "title", ["a" * 5, "🙏" * 80], ["a" * 4, "  abc  ", "a" * 81]),
    (JobCreateRequest, "description", ["a" * 20, "a" * 1000], ["a" * 19, "a" * 1001]),
    (JobCreateRequest, "budgetMin", [1, 12000], [0, -1, True]),
    (JobCreateRequest, "budgetMax", [9000, 10_000_000], [8999, 10_000_001, 15000.5, "15k"]),
    (JobCreateRequest, "location", [{"lat": 34.16, "lng": 77.58}], [{"lat": 77.6, "lng": 12.9}]),
    (ProfileRequest, "categories", [["cook", "nanny"]], [[], ["gardener"]]),
    (ProfileRequest, "experienceYears", [0, 60], [-1, 61]),
    (ProfileRequest, "expectedPay", [1, 10_000_000], [0, 10_000_001]),
    (ProfileRequest, "radiusKm", [1, 50], [0, 51, 2.5]),
    (AgreementTerms, "salary", [1, 10_000_000], [0, 10_000_001, 15000.5]),
    (AgreementTerms, "workingDays", [[1]], [[]]),
    (AgreementTerms, "dailyHours", [0.5, 24], [0, 24.5, 1.25]),
    (AgreementTerms, "paidHolidaysPerYear", [0, 365], [-1, 366]),
    (AgreementTerms, "startDate", ["2028-02-29"], ["2027-02-29", "2027-02-15T20:38:00Z"]),
    (AgreementTerms, "specialTerms", ["", "a" * 2000], ["a" * 2001]),
    (AgreementTerms, "shifts", [[], [SHIFT] * 3], [[SHIFT] * 4]),
    (AgreementTerms, "payDay", [None, 1, 31], [0, 32]),
    (AgreementTerms, "trialDays", [0, 90], [-1, 91]),
    (AgreementTerms, "noticeDays", [0, 90], [-1, 91]),
    (Schedule, "days", [[1], [7]], [[], [0], [8]]),
    (Schedule, "shifts", [[SHIFT]], [[], [SHIFT] * 4]),
    (Shift, "startHour", [0, 23.5], [-0.5, 24, 7.25]),
    (Shift, "endHour", [0, 24], [-0.5, 24.5]),
]


def list_invalid_fields(schema, **fields):
    try:
        schema.model_validate(VALID_BODIES[schema] | fields)
    except ValidationError as error:
        return sorted({detail["loc"][0] for detail in error.errors()})
    return []


@pytest.mark.parametrize(
    ("schema", "field_name", "accepted_values", "rejected_values"),
    FIELD_LIMITS,
    ids=[f"{schema.__name__}.{field_name}" for schema, field_name, *_ in FIELD_LIMITS],
)
def test_field_enforces_limits(schema, field_name, accepted_values, rejected_values):
    for value in accepted_values:
        assert list_invalid_fields(schema, **{field_name: value}) == [], value
    for value in rejected_values:
        assert list_invalid_fields(schema, **{field_name: value}) == [field_name], value


def test_shift_rejects_zero_duration():
    with pytest.raises(ValidationError, match="must differ from start_hour"):
        Shift(start_hour=7, end_hour=7)


def test_schedule_sorts_and_deduplicates_days():
    assert Schedule(days=[7, 1, 7], shifts=[SHIFT]).days == [1, 7]


def test_text_length_counts_code_points_after_normalization_and_trimming():
    decomposed_syllables = "\u0b95\u0bc6\u0bbe" * 150

    request = ApplicationRequest(note=f"\ufeff {decomposed_syllables}\u00a0\n")

    assert request.note == "\u0b95\u0bca" * 150


# U+0F73 has combining class 0, but decomposes into two marks that normalization reorders.
@pytest.mark.parametrize("mark", ["\u0301", "\u0f73"])
def test_text_rejects_long_run_of_combining_marks(mark):
    with pytest.raises(ValidationError, match="consecutive combining marks"):
        ApplicationRequest(note="a" + mark * 31)


def test_multiline_text_keeps_line_breaks():
    assert normalize_text("Flat 4B\nGulmohar Court") == "Flat 4B\nGulmohar Court"


def test_single_line_text_replaces_line_breaks():
    assert normalize_line("Flat 4B\nGulmohar Court") == "Flat 4B Gulmohar Court"
