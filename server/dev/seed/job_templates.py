"""One typical job for each category."""

from typing import NamedTuple

from aangan.models import Category, PayPeriod
from aangan.schemas.fields import Schedule, Shift

MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5]
MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6]
WEEKEND = [6, 7]


class JobTemplate(NamedTuple):
    category: Category
    title: str
    description: str
    skills: list[str]
    budget_min: int
    budget_max: int
    pay_period: PayPeriod
    schedule: Schedule


def create_schedule(days: list[int], *hour_ranges: tuple[float, float]) -> Schedule:
    shifts = [Shift(start_hour=start, end_hour=end) for start, end in hour_ranges]
    return Schedule(days=days, shifts=shifts)


APPLICATION_NOTES = [
    "I live close by and can start on Monday.",
    "I worked for one family for four years. They have moved to another city.",
]

JOB_TEMPLATES = [
    JobTemplate(
        category=Category.COOK,
        title="Cook for a family of four",
        description="Breakfast and lunch boxes in the morning, dinner in the evening. Less oil.",
        skills=["north_indian", "south_indian", "vegetarian"],
        budget_min=9000,
        budget_max=12000,
        pay_period=PayPeriod.MONTH,
        schedule=create_schedule(MONDAY_TO_SATURDAY, (7, 9), (18, 20)),
    ),
    JobTemplate(
        category=Category.CLEANER,
        title="Daily cleaning for a 2 BHK flat",
        description="Sweeping, mopping and dishes every morning. Bathrooms twice a week.",
        skills=["sweeping_mopping", "dishes", "bathrooms"],
        budget_min=4000,
        budget_max=5500,
        pay_period=PayPeriod.MONTH,
        schedule=create_schedule(MONDAY_TO_SATURDAY, (9.5, 11.5)),
    ),
    JobTemplate(
        category=Category.NANNY,
        title="Nanny for our two-year-old",
        description="Meals, bath and play while we are at work. Her grandmother is at home.",
        skills=["toddler_care", "child_meals"],
        budget_min=15000,
        budget_max=18000,
        pay_period=PayPeriod.MONTH,
        schedule=create_schedule(MONDAY_TO_FRIDAY, (9, 18)),
    ),
    JobTemplate(
        category=Category.ELDER_CARE,
        title="Night carer for my father",
        description="He is 78 and uses a walker. Help with medicines and the bathroom at night.",
        skills=["medicines", "walking_support", "night_care"],
        budget_min=18000,
        budget_max=22000,
        pay_period=PayPeriod.MONTH,
        schedule=create_schedule(MONDAY_TO_SATURDAY, (22, 6)),
    ),
    JobTemplate(
        category=Category.DRIVER,
        title="Driver for office and school runs",
        description="Automatic hatchback. School at 8, office at 9.30, and back in the evening.",
        skills=["automatic_car", "city_driving"],
        budget_min=18000,
        budget_max=24000,
        pay_period=PayPeriod.MONTH,
        schedule=create_schedule(MONDAY_TO_FRIDAY, (7.5, 11), (15, 19.5)),
    ),
    JobTemplate(
        category=Category.PLUMBER,
        title="Fix a leaking kitchen sink",
        description="The pipe under the sink drips, and one bathroom tap needs replacing.",
        skills=["leaks", "taps_fittings"],
        budget_min=400,
        budget_max=700,
        pay_period=PayPeriod.VISIT,
        schedule=create_schedule(WEEKEND, (10, 13)),
    ),
    JobTemplate(
        category=Category.ELECTRICIAN,
        title="Fit two ceiling fans",
        description="We have the fans already. One bedroom switchboard also sparks at times.",
        skills=["fans_lights", "switchboards"],
        budget_min=500,
        budget_max=900,
        pay_period=PayPeriod.VISIT,
        schedule=create_schedule(WEEKEND, (14, 17)),
    ),
    JobTemplate(
        category=Category.MAINTENANCE,
        title="Repair wardrobe doors and shelves",
        description="Two wardrobe hinges are loose, and three wall shelves need to be put up.",
        skills=["carpentry", "drilling"],
        budget_min=600,
        budget_max=1000,
        pay_period=PayPeriod.VISIT,
        schedule=create_schedule(WEEKEND, (10, 14)),
    ),
]
