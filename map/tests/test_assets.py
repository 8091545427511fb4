"""Checks the committed outputs."""

import csv
import gzip
import json
import re
from pathlib import Path
from statistics import median
from typing import NamedTuple

import mapbox_vector_tile
import mercantile
import pytest
from pmtiles.reader import MemorySource, Reader

from aangan_map.geometry import calculate_distance_km
from aangan_map.models import Location
from aangan_map.names import create_search_key
from aangan_map.tiles import MAX_DATA_ZOOM

ASSETS_DIRECTORY = Path(__file__).parents[2] / "mobile" / "assets"
ARCHIVE_PATH = ASSETS_DIRECTORY / "map" / "india.pmtiles"
NEIGHBORHOODS_PATH = Path(__file__).with_name("neighborhoods.csv")


class Row(NamedTuple):
    name: str
    region: str
    location: Location
    search_keys: list[str]


@pytest.fixture(scope="module")
def rows():
    suggestions = json.loads((ASSETS_DIRECTORY / "places.json").read_bytes())
    return [parse_row(line, suggestions["regions"]) for line in suggestions["places"].split("\n")]


def parse_row(line, regions):
    name, region_index, lat, lng, aliases = line.split("|")
    search_keys = [create_search_key(text) for text in (name, *aliases.split(","))]
    return Row(name, regions[int(region_index)], Location(float(lng), float(lat)), search_keys)


def find_matches(rows, text):
    prefix = create_search_key(text)
    return [row for row in rows if any(key.startswith(prefix) for key in row.search_keys)]


def read_tile(lng, lat, zoom):
    tile = mercantile.tile(lng, lat, zoom)
    data = Reader(MemorySource(ARCHIVE_PATH.read_bytes())).get(tile.z, tile.x, tile.y)
    return mapbox_vector_tile.decode(gzip.decompress(data))


def test_names_contain_only_ascii_words(rows):
    assert [row.name for row in rows if not re.fullmatch(r"[A-Za-z0-9 ]+", row.name)] == []


def test_names_have_no_office_type(rows):
    assert [row.name for row in rows if re.search(r"\b[SBH] ?O\b", row.name)] == []


@pytest.mark.parametrize(
    ("alias", "expected"),
    [
        ("Bangalore", "Bengaluru"),
        ("Bombay", "Mumbai"),
        ("Gurgaon", "Gurugram"),
        ("लखनऊ", "Lucknow"),
    ],
)
def test_alias_matches_city_first(rows, alias, expected):
    assert find_matches(rows, alias)[0].name == expected


def test_neighborhood_accuracy(rows):
    references = list(csv.DictReader(NEIGHBORHOODS_PATH.read_text().splitlines()))
    errors_km = []
    for reference in references:
        city_rows = [row for row in rows if row.region == reference["city"]]
        if matches := find_matches(city_rows, reference["name"]):
            expected = Location(float(reference["lng"]), float(reference["lat"]))
            errors_km.append(calculate_distance_km(matches[0].location, expected))
    print(f"{len(errors_km)} of {len(references)}:", *(f"{km:.2f}" for km in sorted(errors_km)))

    assert len(errors_km) >= 27
    assert median(errors_km) < 0.6
    assert max(errors_km) < 5


def test_archive_labels_neighborhood():
    labels = read_tile(77.624, 12.935, MAX_DATA_ZOOM)["label"]["features"]

    assert "Koramangala" in {label["properties"]["name"] for label in labels}


def test_archive_has_only_water_in_open_sea():
    assert list(read_tile(70, 15, MAX_DATA_ZOOM)) == ["water"]


def test_archive_has_every_overview_kind_around_delhi():
    features = read_tile(77.2, 28.6, 6)["overview"]["features"]

    kinds = {feature["properties"]["kind"] for feature in features}
    assert kinds == {"rail", "river", "road", "urban"}


def test_archive_is_at_most_10_megabytes():
    assert ARCHIVE_PATH.stat().st_size <= 10_000_000
