from random import Random

import pytest

from aangan.errors import ApiError
from aangan.media.service import PROCESSORS
from aangan.media.storage import MediaFiles
from dev.sample_media import draw_thali, encode_image, generate_audio, generate_video
from tests.support.ole import build_ole_file

MUTATION_COUNT = 100
IMAGE = draw_thali((32, 24))
VALID_FILES = {
    "jpeg": ("image", encode_image(IMAGE)),
    "png": ("image", encode_image(IMAGE, "PNG")),
    "heif": ("image", encode_image(IMAGE, "HEIF")),
    "m4a": ("audio", generate_audio(1)),
    "mp4": ("video", generate_video(1, IMAGE.size)),
    "doc": ("document", build_ole_file("WordDocument")),
}


def mutate_bytes(content, seed):
    random = Random(seed)
    mutated = bytearray(content)
    for _ in range(4):
        mutated[random.randrange(len(mutated))] = random.randrange(256)
    return mutated


def get_status_code(kind, content, files):
    files.upload_path.write_bytes(content)
    try:
        PROCESSORS[kind](files)
    except ApiError as error:
        return error.status_code
    return 201


@pytest.mark.parametrize("name", VALID_FILES)
def test_corrupt_file_never_causes_internal_error(tmp_path, name):
    kind, content = VALID_FILES[name]

    status_codes = {
        get_status_code(kind, mutate_bytes(content, seed), MediaFiles(tmp_path))
        for seed in range(MUTATION_COUNT)
    }

    assert status_codes <= {201, 413, 422}
