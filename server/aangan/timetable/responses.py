from aangan.models import Agreement
from aangan.schemas.fields import PartyResponse, Schedule
from aangan.timetable.schemas import WeekEntry, WeekResponse


def build_week_entry(agreement: Agreement) -> WeekEntry:
    return WeekEntry(
        agreement_id=agreement.id,
        job_title=agreement.job_title,
        job_category=agreement.job_category,
        homeowner=PartyResponse.model_validate(agreement.homeowner),
        area_label=agreement.area_label,
        address_line=agreement.address_line,
        schedule=Schedule.model_validate(agreement.schedule),
        start_date=agreement.hire_start_date or agreement.start_date,
        end_date=agreement.end_date,
        is_single_visit=agreement.is_single_visit,
    )


def build_week_response(agreements: list[Agreement]) -> WeekResponse:
    return WeekResponse(items=[build_week_entry(agreement) for agreement in agreements])
