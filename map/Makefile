.PHONY: assets check

assets: .natural-earth
	poetry install
	poetry run python -m aangan_map .natural-earth/share/cartopy/shapefiles/natural_earth ../mobile/assets

check:
	poetry install
	poetry run ruff format --check
	poetry run ruff check
	poetry run mypy
	poetry run pytest

.natural-earth:
	micromamba create --yes --no-deps --prefix "$(CURDIR)/$@" --channel conda-forge cartopy_offlinedata==0.25.0
