"""A running hire and an ended one with references, for one cook in each city."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.agreements.ending import end_agreement
from aangan.agreements.schemas import AgreementCreateRequest, AgreementTerms, EndRequest
from aangan.agreements.service import create_draft, send_agreement
from aangan.applications.service import create_application
from aangan.clock import get_current_date_in_india, get_current_time
from aangan.hiring.service import accept_agreement
from aangan.models import Agreement, Application, EndReason, Job, ReferenceTag, User
from aangan.references.schemas import ReferenceContent
from aangan.references.service import create_reference
from dev.seed.job_templates import JOB_TEMPLATES
from dev.seed.jobs import create_template_job

COOK_TEMPLATE = JOB_TEMPLATES[0]
PROFESSIONAL_TAGS = [ReferenceTag.PUNCTUAL, ReferenceTag.SKILLED, ReferenceTag.HONEST]
HOMEOWNER_TAGS = [ReferenceTag.PAYS_ON_TIME, ReferenceTag.RESPECTFUL]


def build_terms() -> AgreementTerms:
    return AgreementTerms(
        salary=11000,
        pay_period=COOK_TEMPLATE.pay_period,
        working_days=COOK_TEMPLATE.schedule.days,
        daily_hours=4,
        weekly_offs=[7],
        paid_holidays_per_year=12,
        start_date=get_current_date_in_india(),
        special_terms="",
        duties=COOK_TEMPLATE.skills,
        shifts=COOK_TEMPLATE.schedule.shifts,
        pay_day=5,
        trial_days=15,
        notice_days=30,
        has_meals=True,
    )


async def create_hire(
    session: AsyncSession, homeowner: User, professional: User, title: str, age: timedelta
) -> Agreement:
    """Sign an agreement today, then move its dates back by `age`."""
    job_id = await create_template_job(session, homeowner, COOK_TEMPLATE._replace(title=title))
    application_id = await create_application(session, professional, job_id, note="")
    request = AgreementCreateRequest(id=uuid4(), application_id=application_id, terms=build_terms())
    await create_draft(session, homeowner, request)
    await send_agreement(session, homeowner, request.id)
    agreement = await accept_agreement(session, professional, request.id)

    signed_at = get_current_time() - age
    job = await session.get_one(Job, job_id)
    application = await session.get_one(Application, application_id)
    job.created_at = application.created_at = agreement.created_at = signed_at
    agreement.homeowner_signed_at = agreement.professional_signed_at = signed_at
    agreement.start_date = agreement.hire_start_date = agreement.start_date - age
    application.is_read = True
    return agreement


async def create_running_hire(session: AsyncSession, homeowner: User, professional: User) -> None:
    title = "Cook for breakfast and dinner"
    await create_hire(session, homeowner, professional, title, timedelta(days=61))


async def create_ended_hire(session: AsyncSession, homeowner: User, professional: User) -> None:
    title = "Cook for a couple"
    agreement = await create_hire(session, homeowner, professional, title, timedelta(days=500))
    end_date = get_current_date_in_india() - timedelta(days=75)
    request = EndRequest(end_date=end_date, reason=EndReason.NO_LONGER_NEEDED)
    await end_agreement(session, homeowner, agreement.id, request)
    for author, tags in [(homeowner, PROFESSIONAL_TAGS), (professional, HOMEOWNER_TAGS)]:
        content = ReferenceContent(tags=tags, would_work_again=True)
        await create_reference(session, author, agreement.id, content)
