from tests.support.factories import build_terms, create_sent_agreement


async def test_optional_terms_reach_professional(homeowner, professional, application):
    terms = build_terms(
        duties=["dishes", "Water the plants"],
        shifts=[{"startHour": 7, "endHour": 9.5}],
        payDay=5,
        trialDays=15,
        noticeDays=30,
        hasMeals=True,
        hasLodging=True,
    )
    agreement = await create_sent_agreement(homeowner, application, **terms)

    assert (await professional.get_json(f"/agreements/{agreement['id']}"))["terms"] == terms


async def test_omitted_terms_default_to_none(sent_agreement):
    assert sent_agreement["terms"] == build_terms(
        duties=[],
        shifts=[],
        payDay=None,
        trialDays=0,
        noticeDays=0,
        hasMeals=False,
        hasLodging=False,
    )
