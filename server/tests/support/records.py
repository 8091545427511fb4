"""Reads and writes rows directly, for tests that need more rows than the API creates quickly."""

from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Engine, event, func, select

from aangan.clock import get_current_time
from aangan.geo.cells import assign_cell
from aangan.models import Base, Job, ProfessionalProfile, User
from aangan.professionals.service import sync_search_columns
from tests.support.factories import HOME_LOCATION, SCHEDULE


def build_job_record(owner, **overrides):
    defaults = {
        "id": uuid4(),
        "owner_id": UUID(owner.user_id),
        "category": "cook",
        "title": "Cook for a family of four",
        "description": "Breakfast and lunch boxes, six days a week.",
        "skills": [],
        "budget_min": 1,
        "budget_max": 12000,
        "pay_period": "month",
        "schedule": SCHEDULE,
        "area_label": "Koramangala",
        "address_line": "12 Jacaranda Lane",
        "expires_at": get_current_time() + timedelta(days=30),
        **HOME_LOCATION,
    }
    job = Job(**defaults | overrides)
    assign_cell(job, job.location)
    return job


def build_profile_record(location=HOME_LOCATION, **overrides):
    user = User(
        id=uuid4(),
        role="professional",
        display_name="Lakshmi Gowda",
        area_label="Adugodi",
        terms_accepted_at=get_current_time(),
        **location,
    )
    defaults = {"categories": ["cook"], "radius_km": 5, "is_looking_for_work": True}
    profile = ProfessionalProfile(user=user, user_id=user.id, **defaults | overrides)
    sync_search_columns(profile)
    return profile


async def insert_records(context, records):
    async with context.session_factory.begin() as session:
        session.add_all(records)


async def execute_statement(context, statement):
    async with context.session_factory.begin() as session:
        return await session.execute(statement)


async def count_rows(context, model):
    return (await execute_statement(context, select(func.count()).select_from(model))).scalar_one()


async def dump_database(context):
    """Return every value of every table as one string."""
    values = []
    for table in Base.metadata.sorted_tables:
        rows = await execute_statement(context, select(table))
        values += [repr(value) for row in rows for value in row]
    return "\n".join(values)


@contextmanager
def capture_statements():
    """Yield a list that collects the SQL of each executed statement."""
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)
