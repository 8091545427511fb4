from aangan_map.suggestions import build_suggestions, format_row
from tests.factories import create_place


def test_format_row_omits_redundant_aliases():
    place = create_place("Bengaluru", aliases=("Bangalore", "Bengaluru", "Bangalore", "ಬೆಂಗಳೂರು"))

    assert format_row(place, 3) == "Bengaluru|3|12.972|77.594|Bangalore,ಬೆಂಗಳೂರು"


def test_build_suggestions_stops_at_character_limit():
    places = [create_place("Hebbal"), create_place("Hosur", state="Tamil Nadu")]

    suggestions = build_suggestions(places, max_character_count=30)

    assert suggestions == {"regions": ["Karnataka"], "places": "Hebbal|0|12.972|77.594|"}


def test_build_suggestions_omits_institutions():
    assert build_suggestions([create_place("High Court", kind="post_office")])["places"] == ""
