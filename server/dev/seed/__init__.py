"""Fills an empty dev database with homeowners, professionals, jobs, chats and reports."""

import random
from itertools import count

from sqlalchemy import NullPool, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.account.sign_in import create_user
from aangan.applications.service import create_application
from aangan.auth.phone import compute_keyed_hash
from aangan.database import create_engine, create_session_factory
from aangan.geo.schemas import IndianLocation
from aangan.models import KycStatus, Language, Role, User
from aangan.professionals.schemas import ProfileRequest
from aangan.professionals.service import update_profile
from aangan.settings import Settings
from aangan.users.schemas import OnboardingRequest
from aangan.users.service import complete_onboarding
from dev.kyc.provider import SAMPLE_ID_LAST4
from dev.seed.cities import CITIES, City
from dev.seed.conversations import ConversationSeeder
from dev.seed.hires import create_ended_hire, create_running_hire
from dev.seed.job_templates import APPLICATION_NOTES, JOB_TEMPLATES, JobTemplate
from dev.seed.jobs import create_template_job
from dev.seed.moderation import create_dev_operator, create_reports

PROFESSIONALS_PER_CATEGORY = 3
JOBS_PER_HOMEOWNER = 3
FIRST_HOMEOWNER_NUMBER = 1
FIRST_PROFESSIONAL_NUMBER = 101
MAX_OFFSET_DEGREES = 0.008


class CitySeeder:
    """Creates the records of one city through the services that the API uses."""

    def __init__(self, session: AsyncSession, settings: Settings, city: City) -> None:
        self.session = session
        self.settings = settings
        self.city = city
        self.random = random.Random(city.name)
        self.users_by_number: dict[int, User] = {}

    async def create_records(self) -> None:
        user_numbers = count(FIRST_PROFESSIONAL_NUMBER)
        professionals = {
            template.category: [
                await self.create_professional(next(user_numbers), template)
                for _ in range(PROFESSIONALS_PER_CATEGORY)
            ]
            for template in JOB_TEMPLATES
        }
        for index, name in enumerate(self.city.homeowner_names):
            homeowner = await self.create_user(FIRST_HOMEOWNER_NUMBER + index, Role.HOMEOWNER, name)
            for job_index in range(index * JOBS_PER_HOMEOWNER, (index + 1) * JOBS_PER_HOMEOWNER):
                template = JOB_TEMPLATES[job_index % len(JOB_TEMPLATES)]
                # The first professional of each category has applied to nothing.
                await self.post_job(homeowner, template, professionals[template.category][1:])
        users = self.users_by_number
        await create_ended_hire(self.session, homeowner=users[3], professional=users[103])
        await create_running_hire(self.session, homeowner=users[2], professional=users[103])

    async def create_user(self, user_number: int, role: Role, display_name: str) -> User:
        phone_number = f"{self.city.phone_prefix}{user_number:03}"
        phone_hash = compute_keyed_hash(self.settings, phone_number)
        user = await create_user(self.session, phone_hash)
        area = self.city.areas[(user_number - 1) % len(self.city.areas)]
        request = OnboardingRequest(
            role=role,
            display_name=display_name,
            language=Language.ENGLISH,
            location=IndianLocation(
                lat=area.lat + self.random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES),
                lng=area.lng + self.random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES),
            ),
            area_label=f"{area.name}, {self.city.name}",
            address_line=f"Flat {self.random.randint(101, 904)}, Gulmohar Apartments",
            has_accepted_terms=True,
        )
        await complete_onboarding(self.session, user, request)
        self.users_by_number[user_number] = user
        return user

    async def create_professional(self, user_number: int, template: JobTemplate) -> User:
        first_names = self.city.first_names
        first_name = first_names[(user_number - FIRST_PROFESSIONAL_NUMBER) % len(first_names)]
        display_name = f"{first_name} {self.random.choice(self.city.last_names)}"
        user = await self.create_user(user_number, Role.PROFESSIONAL, display_name)
        request = ProfileRequest(
            categories=[template.category],
            skills=template.skills,
            experience_years=self.random.randint(1, 18),
            spoken_languages=[self.city.language, Language.HINDI],
            availability=template.schedule,
            expected_pay=self.random.randrange(template.budget_min, template.budget_max + 1, 100),
            pay_period=template.pay_period,
            radius_km=self.random.choice([10, 12, 15]),
        )
        profile = await update_profile(self.session, user, request)
        if user_number % 2 == 0:
            profile.kyc_status = KycStatus.VERIFIED
            profile.kyc_verified_at = user.created_at
            profile.id_last4 = SAMPLE_ID_LAST4
        return user

    async def post_job(self, owner: User, template: JobTemplate, applicants: list[User]) -> None:
        job_id = await create_template_job(self.session, owner, template)
        for applicant, note in zip(applicants, APPLICATION_NOTES, strict=True):
            await create_application(self.session, applicant, job_id, note)


async def seed_database(settings: Settings) -> None:
    """Create the operator, and seed the database unless it already has users."""
    engine = create_engine(settings.database_url, poolclass=NullPool)
    session_factory = create_session_factory(engine)
    async with session_factory.begin() as session:
        await create_dev_operator(session)
        if await session.scalar(select(exists(User))):
            return
        city_seeders = [CitySeeder(session, settings, city) for city in CITIES]
        for seeder in city_seeders:
            await seeder.create_records()
    # Uploads and messages commit their own transactions, so they follow the users' commit.
    for seeder in city_seeders:
        await ConversationSeeder(session_factory, settings, seeder.users_by_number).create_records()
    await create_reports(session_factory, settings, city_seeders[-1].users_by_number)
