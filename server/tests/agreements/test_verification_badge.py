from sqlalchemy import update

from aangan.models import KycStatus, ProfessionalProfile


async def test_agreement_marks_unverified_professional(sent_agreement):
    assert sent_agreement["isProfessionalVerified"] is False


async def test_agreement_marks_verified_professional(context, homeowner, sent_agreement):
    async with context.session_factory.begin() as session:
        await session.execute(update(ProfessionalProfile).values(kyc_status=KycStatus.VERIFIED))

    [agreement] = await homeowner.list_items("/me/agreements")

    assert agreement["isProfessionalVerified"] is True
