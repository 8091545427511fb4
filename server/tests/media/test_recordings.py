import struct
from io import BytesIO

import av
import pytest
from PIL import Image

from dev.sample_media import generate_audio, generate_video
from tests.support.chat import request_upload, upload_media
from tests.support.clients import parse_error

ISO_6709_LOCATION = "+12.9352+077.6245/"


def list_packets(content, **stream_selector):
    with av.open(BytesIO(content)) as container:
        return [bytes(packet) for packet in container.demux(**stream_selector)]


def add_sound(video_content, audio_content):
    buffer = BytesIO()
    with (
        av.open(BytesIO(video_content)) as video,
        av.open(BytesIO(audio_content)) as audio,
        av.open(buffer, "w", "mp4") as output,
    ):
        streams = [output.add_stream_from_template(source.streams[0]) for source in (video, audio)]
        for source, stream in zip((video, audio), streams, strict=True):
            for packet in list(source.demux())[:-1]:
                packet.stream = stream
                output.mux(packet)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_content_type"),
    [
        ("mp4", "aac", "audio/mp4"),
        ("adts", "aac", "audio/aac"),
        ("mp3", "mp3", "audio/mpeg"),
        ("ogg", "libopus", "audio/ogg"),
        ("webm", "libopus", "audio/webm"),
        ("wav", "pcm_s16le", "audio/wav"),
    ],
)
async def test_audio_is_identified_and_measured(
    homeowner, container_format, codec, expected_content_type
):
    media = await upload_media(homeowner, "audio", generate_audio(3, container_format, codec))

    assert media["contentType"] == expected_content_type
    assert media["durationMs"] == pytest.approx(3000, abs=150)


async def test_five_minutes_of_audio_are_accepted(homeowner):
    media = await upload_media(homeowner, "audio", generate_audio(300, "wav", "pcm_u8"))

    assert media["durationMs"] == 300_000


async def test_longer_audio_is_refused(homeowner):
    response = await request_upload(homeowner, "audio", generate_audio(301, "wav", "pcm_u8"))

    assert parse_error(response) == (413, "audio_too_long")


async def test_duration_in_movie_header_is_ignored(homeowner):
    content = bytearray(generate_audio(3))
    struct.pack_into(">I", content, content.index(b"mvhd") + 20, 1)

    media = await upload_media(homeowner, "audio", bytes(content))

    assert media["durationMs"] == pytest.approx(3000, abs=150)


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_content_type"),
    [
        ("mp4", "h264", "video/mp4"),
        ("mov", "hevc", "video/mp4"),
        ("webm", "vp8", "video/webm"),
        ("3gp", "h263", "video/3gpp"),
    ],
)
async def test_video_is_identified_and_measured(
    homeowner, container_format, codec, expected_content_type
):
    content = generate_video(1, (176, 144), container_format=container_format, codec=codec)

    media = await upload_media(homeowner, "video", content)

    assert media["contentType"] == expected_content_type
    assert (media["width"], media["height"], media["durationMs"]) == (176, 144, 1000)


async def test_hevc_video_has_the_sample_entry_that_ios_plays(homeowner):
    media = await upload_media(homeowner, "video", generate_video(1, codec="hevc"))

    with av.open(BytesIO((await homeowner.get(media["url"])).content)) as container:
        assert container.streams.video[0].codec_context.codec_tag == "hvc1"


async def test_video_keeps_its_picture_and_sound(homeowner):
    content = add_sound(generate_video(1), generate_audio(1))

    media = await upload_media(homeowner, "video", content)

    downloaded = (await homeowner.get(media["url"])).content
    assert list_packets(downloaded, video=0) == list_packets(content, video=0)
    assert list_packets(downloaded, audio=0) == list_packets(content, audio=0)


@pytest.mark.parametrize(("container_format", "atom_name"), [("mp4", b"loci"), ("mov", b"\xa9xyz")])
async def test_video_location_is_removed(homeowner, container_format, atom_name):
    metadata = {"location": ISO_6709_LOCATION}
    content = generate_video(1, container_format=container_format, metadata=metadata)
    assert atom_name in content

    media = await upload_media(homeowner, "video", content)

    with av.open(BytesIO((await homeowner.get(media["url"])).content)) as container:
        assert "location" not in container.metadata


async def test_portrait_video_keeps_its_rotation(homeowner):
    media = await upload_media(homeowner, "video", generate_video(1, rotation_degrees=-90))

    with av.open(BytesIO((await homeowner.get(media["url"])).content)) as container:
        assert next(container.decode(video=0)).rotation == -90


async def test_portrait_video_has_upright_thumbnail(homeowner):
    content = generate_video(1, (320, 240), rotation_degrees=-90)

    media = await upload_media(homeowner, "video", content)

    thumbnail = Image.open(BytesIO((await homeowner.get(media["thumbnailUrl"])).content))
    assert thumbnail.size == (media["width"], media["height"]) == (240, 320)
