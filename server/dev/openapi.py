"""Writes openapi.json, or with `--check` verifies that it is current."""

import json
import sys

from dev.main import create_dev_app
from dev.settings import SERVER_DIRECTORY, DevSettings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    document = json.dumps(create_dev_app(DevSettings()).openapi(), indent=2) + "\n"
    if "--check" not in sys.argv:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit(f"{OPENAPI_PATH.name} is out of date: run `npm run generate:api`")


if __name__ == "__main__":
    main()
