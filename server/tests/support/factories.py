"""Builds valid request bodies and creates records through the API."""

from datetime import timedelta
from itertools import count
from uuid import uuid4

from aangan.clock import get_current_date_in_india
from tests.support.clients import ApiClient, parse_success

HOME_LOCATION = {"lat": 12.935217, "lng": 77.624513}
KM_PER_LATITUDE_DEGREE = 111.195
SCHEDULE = {"days": [1, 2, 3, 4, 5, 6], "shifts": [{"startHour": 7, "endHour": 9.5}]}

phone_number_sequence = count(9_800_000_000)


def generate_phone_number():
    return f"+91{next(phone_number_sequence)}"


def offset_location(north_km):
    return {**HOME_LOCATION, "lat": HOME_LOCATION["lat"] + north_km / KM_PER_LATITUDE_DEGREE}


def build_onboarding_body(**overrides):
    return {
        "role": "homeowner",
        "displayName": "Ananya Rao",
        "language": "en",
        "location": HOME_LOCATION,
        "areaLabel": "Koramangala",
        "addressLine": "12 Jacaranda Lane",
        "hasAcceptedTerms": True,
        **overrides,
    }


def build_profile_body(**overrides):
    return {
        "categories": ["cook"],
        "skills": ["south_indian"],
        "experienceYears": 6,
        "spokenLanguages": ["kn", "hi"],
        "availability": SCHEDULE,
        "expectedPay": 11000,
        "payPeriod": "month",
        "radiusKm": 5,
        **overrides,
    }


def build_job_body(**overrides):
    return {
        "id": str(uuid4()),
        "category": "cook",
        "title": "Cook for a family of four",
        "description": "Breakfast and lunch boxes, six days a week.",
        "budgetMin": 9000,
        "budgetMax": 12000,
        "payPeriod": "month",
        "schedule": SCHEDULE,
        "location": HOME_LOCATION,
        "areaLabel": "Koramangala",
        "addressLine": "12 Jacaranda Lane",
        **overrides,
    }


def build_terms(**overrides):
    start_date = get_current_date_in_india() + timedelta(days=7)
    return {
        "salary": 11000,
        "payPeriod": "month",
        "workingDays": [1, 2, 3, 4, 5, 6],
        "dailyHours": 2.5,
        "weeklyOffs": [7],
        "paidHolidaysPerYear": 12,
        "startDate": start_date.isoformat(),
        "specialTerms": "",
        **overrides,
    }


async def request_code(app, phone_number):
    parse_success(await ApiClient(app).post("/auth/otp/request", json={"phone": phone_number}))
    return app.state.context.providers.sms_sender.latest_codes[phone_number]


async def sign_in(app, phone_number=None, **fields):
    client = ApiClient(app)
    client.phone_number = phone_number or generate_phone_number()
    body = {"phone": client.phone_number, "code": await request_code(app, client.phone_number)}
    token = parse_success(await client.post("/auth/otp/verify", json=body | fields))["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    client.user_id = (await client.get_json("/me"))["id"]
    return client


async def create_user(app, **overrides):
    client = await sign_in(app)
    parse_success(await client.put("/me/onboarding", json=build_onboarding_body(**overrides)))
    return client


async def create_homeowner(app, **overrides):
    return await create_user(app, role="homeowner", **overrides)


async def create_professional(app, *, profile=None, **overrides):
    """Create a professional with a complete profile, by default 1 km north of HOME_LOCATION."""
    defaults = {
        "displayName": "Lakshmi Gowda",
        "location": offset_location(north_km=1),
        "areaLabel": "Adugodi",
        "addressLine": "7 Temple Street",
    }
    client = await create_user(app, role="professional", **(defaults | overrides))
    body = build_profile_body(**(profile or {}))
    parse_success(await client.put("/me/professional-profile", json=body))
    return client


async def create_job(homeowner, **overrides):
    return parse_success(await homeowner.post("/jobs", json=build_job_body(**overrides)))


async def create_application(professional, job, note=""):
    response = await professional.post(f"/jobs/{job['id']}/applications", json={"note": note})
    return parse_success(response)


async def create_draft(homeowner, application, **terms):
    body = {"id": str(uuid4()), "applicationId": application["id"], "terms": build_terms(**terms)}
    return parse_success(await homeowner.post("/agreements", json=body))


async def create_sent_agreement(homeowner, application, **terms):
    draft = await create_draft(homeowner, application, **terms)
    return parse_success(await homeowner.post(f"/agreements/{draft['id']}/send"))


async def accept_agreement(professional, agreement):
    return parse_success(await professional.post(f"/agreements/{agreement['id']}/accept"))
