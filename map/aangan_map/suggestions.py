"""Encodes places as the suggestion list of the app's area field."""

from typing import TypedDict

from aangan_map.models import Place
from aangan_map.names import create_search_key

# Hermes stores a string with any non-ASCII character as UTF-16, so this is 1.2 MB of bytecode.
MAX_CHARACTER_COUNT = 600_000


class Suggestions(TypedDict):
    regions: list[str]
    places: str


def build_suggestions(
    places: list[Place], max_character_count: int = MAX_CHARACTER_COUNT
) -> Suggestions:
    """Encode places in their given order, up to max_character_count."""
    region_indexes: dict[str, int] = {}
    rows = []
    character_count = 0
    for place in _select_candidates(places):
        region_index = region_indexes.get(place.region, len(region_indexes))
        row = format_row(place, region_index)
        character_count += len(row) + 1
        if character_count > max_character_count:
            break
        region_indexes[place.region] = region_index
        rows.append(row)
    return {"regions": list(region_indexes), "places": "\n".join(rows)}


def _select_candidates(places: list[Place]) -> list[Place]:
    """Omit institutions, and places that would display the same text as an earlier one."""
    candidates: dict[tuple[str, str], Place] = {}
    for place in places:
        if place.kind != "post_office":
            candidates.setdefault((create_search_key(place.name), place.region), place)
    return list(candidates.values())


def format_row(place: Place, region_index: int) -> str:
    aliases_by_key = {create_search_key(alias): alias for alias in place.aliases}
    aliases_by_key.pop(create_search_key(place.name), None)
    aliases = ",".join(aliases_by_key.values())
    lng, lat = place.location
    return f"{place.name}|{region_index}|{lat:.3f}|{lng:.3f}|{aliases}"
