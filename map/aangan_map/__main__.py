"""Builds the app's tile archive and area suggestions."""

import argparse
import json
from pathlib import Path

from aangan_map.gazetteer import build_gazetteer
from aangan_map.geonames import load_settlements
from aangan_map.labels import create_labels
from aangan_map.natural_earth import load_land, load_overview, load_water
from aangan_map.post_offices import load_post_offices, select_reliable_offices
from aangan_map.suggestions import build_suggestions
from aangan_map.tiles import write_archive


def build_assets(natural_earth_directory: Path, output_directory: Path) -> None:
    offices = select_reliable_offices(load_post_offices(), load_land(natural_earth_directory))
    places = build_gazetteer(load_settlements(offices), offices)
    features = [
        *load_water(natural_earth_directory, places),
        *load_overview(natural_earth_directory),
        *create_labels(places),
    ]

    archive_path = output_directory / "map" / "india.pmtiles"
    archive_path.parent.mkdir(parents=True, exist_ok=True)
    write_archive(features, archive_path)

    suggestions = json.dumps(build_suggestions(places), ensure_ascii=False, separators=(",", ":"))
    (output_directory / "places.json").write_text(f"{suggestions}\n", encoding="utf-8")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("natural_earth_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    build_assets(arguments.natural_earth_directory, arguments.output_directory)
