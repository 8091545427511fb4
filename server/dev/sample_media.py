"""Generates the media files of the seed data, the tests and the benchmarks."""

import math
from array import array
from io import BytesIO
from typing import Any

import av
from PIL import Image, ImageDraw

SAMPLE_RATE = 16_000
FRAME_RATE = 10
NOTE_FREQUENCIES_HZ = (262, 294, 330, 392, 440)
BOWL_COLORS = ("#E3A51A", "#B5421F", "#4F7A2B", "#F6F0E0", "#7A3B1D")


def draw_thali(size: tuple[int, int], rotation_degrees: float = 0) -> Image.Image:
    """Draw a steel plate of rice, rotis and five bowls."""
    image = Image.new("RGB", (1280, 960), "#6B4226")
    draw = ImageDraw.Draw(image)

    def get_position(angle_degrees: float, distance: float) -> tuple[float, float]:
        angle = math.radians(angle_degrees + rotation_degrees)
        return 640 + distance * math.cos(angle), 480 + distance * math.sin(angle)

    draw.circle((640, 480), 430, "#CDD2D6", "#9AA1A7", 20)
    for index, color in enumerate(BOWL_COLORS):
        draw.circle(get_position(190 + 40 * index, 295), 92, color, "#EEF1F3", 12)
    for angle_degrees in (140, 122):
        draw.circle(get_position(angle_degrees, 240), 140, "#E2BC7E", "#C4944A", 6)
    draw.circle(get_position(40, 170), 145, "#FFFDF5")
    return image.resize(size)


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def generate_pdf(text: str) -> bytes:
    page = Image.new("L", (1240, 1754), "white")
    ImageDraw.Draw(page).multiline_text((120, 160), text, "black", font_size=36, spacing=20)
    return encode_image(page, "PDF", resolution=150)


def generate_tone(frequency_hz: int) -> bytes:
    """Return one second of a fading tone as 16-bit samples."""
    times = (index / SAMPLE_RATE for index in range(SAMPLE_RATE))
    samples = (8000 * (1 - time) * math.sin(math.tau * frequency_hz * time) for time in times)
    return array("h", map(int, samples)).tobytes()


def generate_audio(seconds: int, container_format: str = "mp4", codec: str = "aac") -> bytes:
    tones = [generate_tone(frequency_hz) for frequency_hz in NOTE_FREQUENCIES_HZ]
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        stream = container.add_stream(codec, SAMPLE_RATE, layout="mono", bit_rate=24_000)
        assert isinstance(stream, av.AudioStream)
        for second in range(seconds):
            frame = av.AudioFrame("s16", "mono", SAMPLE_RATE)
            frame.sample_rate = SAMPLE_RATE
            frame.pts = second * SAMPLE_RATE
            frame.planes[0].update(tones[second % len(tones)])
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return output.getvalue()


def generate_video(
    seconds: int,
    size: tuple[int, int] = (320, 240),
    *,
    container_format: str = "mp4",
    codec: str = "h264",
    rotation_degrees: int = 0,
    metadata: dict[str, str] | None = None,
) -> bytes:
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream(codec, FRAME_RATE)
        assert isinstance(stream, av.VideoStream)
        stream.codec_context.width, stream.codec_context.height = size
        stream.set_display_rotation(rotation_degrees)
        for index in range(seconds * FRAME_RATE):
            container.mux(stream.encode(av.VideoFrame.from_image(draw_thali(size, 3 * index))))
        container.mux(stream.encode())
    return output.getvalue()
