import pytest
from sqlalchemy import update

from aangan.models import ProfessionalProfile
from tests.support.clients import parse_error
from tests.support.factories import (
    build_profile_body,
    create_job,
    create_professional,
    create_user,
    offset_location,
)
from tests.support.records import execute_statement
from tests.support.requests import update_user


async def test_new_professional_has_incomplete_profile(app):
    professional = await create_user(app, role="professional")

    profile = await professional.get_json("/me/professional-profile")

    assert (profile["isComplete"], profile["radiusKm"]) == (False, 5)


async def test_homeowner_sees_saved_profile(homeowner, professional):
    profile = await homeowner.get_json(f"/professionals/{professional.user_id}")

    assert profile.items() >= build_profile_body(displayName="Lakshmi Gowda").items()


async def test_profile_stores_skill_codes_and_free_text_once_each(app):
    skills = ["south_indian", " रोटी ", "south_indian", "रोटी"]

    professional = await create_professional(app, profile={"skills": skills})

    profile = await professional.get_json("/me/professional-profile")
    assert profile["skills"] == ["south_indian", "रोटी"]


async def test_professional_cannot_set_own_badge(app):
    fields = {"isVerified": True, "kycStatus": "verified"}

    professional = await create_professional(app, profile=fields)

    assert (await professional.get_json("/me/professional-profile"))["isVerified"] is False


@pytest.mark.parametrize(
    ("kyc_status", "expected"), [("pending", False), ("failed", False), ("verified", True)]
)
async def test_only_verified_status_shows_badge(
    context, homeowner, professional, kyc_status, expected
):
    await execute_statement(context, update(ProfessionalProfile).values(kyc_status=kyc_status))

    profile = await homeowner.get_json(f"/professionals/{professional.user_id}")

    assert profile["isVerified"] is expected


async def test_profile_is_hidden_outside_radius(app, homeowner):
    professional = await create_professional(app, location=offset_location(north_km=7))

    response = await homeowner.get(f"/professionals/{professional.user_id}")

    assert parse_error(response) == (404, "not_found")


async def test_profile_is_visible_when_radius_reaches_open_job(app, homeowner):
    professional = await create_professional(app, location=offset_location(north_km=100))
    await create_job(homeowner, location=offset_location(north_km=98))

    profile = await homeowner.get_json(f"/professionals/{professional.user_id}")

    assert profile["distanceKm"] == pytest.approx(2, abs=0.22)


async def test_applicant_profile_stays_visible_outside_radius(homeowner, professional, application):
    await update_user(professional, location=offset_location(north_km=100))

    profile = await homeowner.get_json(f"/professionals/{professional.user_id}")

    assert (profile["id"], profile["distanceKm"]) == (professional.user_id, None)
