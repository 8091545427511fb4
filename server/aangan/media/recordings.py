"""Inspects audio and video with FFmpeg. Neither is re-encoded."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Disposition
from PIL import Image

from aangan.media.formats import (
    AUDIO_FORMATS,
    MP4,
    VIDEO_FORMATS,
    WEBM,
    FileFormat,
    MediaProperties,
)
from aangan.media.images import save_thumbnail
from aangan.media.limits import UnsupportedMediaError, check_audio_duration, check_pixel_count
from aangan.media.storage import MediaFiles
from aangan.resource_errors import is_disk_full_error

# Excludes playlist demuxers, which would open the files and URLs that an upload names.
INPUT_OPTIONS = {"format_whitelist": ",".join(AUDIO_FORMATS)}


@contextmanager
def open_recording(path: Path) -> Iterator[InputContainer]:
    try:
        with av.open(str(path), "r", container_options=INPUT_OPTIONS) as container:
            yield container
    except (av.FFmpegError, ValueError) as error:
        if is_disk_full_error(error):
            raise
        raise UnsupportedMediaError(
            "file must be a complete recording in a supported format"
        ) from error


def find_video_stream(container: InputContainer) -> av.VideoStream | None:
    """Return the first video stream that is not the cover art of an audio file."""
    for stream in container.streams.video:
        if not stream.disposition & Disposition.attached_pic:
            return stream
    return None


def get_video_stream(container: InputContainer) -> av.VideoStream:
    stream = find_video_stream(container)
    if stream is None or not stream.codec_context:
        raise UnsupportedMediaError("A file of kind video must have a decodable video stream")
    return stream


def process_audio(files: MediaFiles) -> MediaProperties:
    with open_recording(files.upload_path) as container:
        if len(container.streams.audio) != 1 or find_video_stream(container):
            raise UnsupportedMediaError("A file of kind audio must have one audio stream, no video")
        file_format = AUDIO_FORMATS[container.format.name.partition(",")[0]]
        # The duration in the header can be absent, estimated or forged.
        duration_seconds = sum(
            packet.duration * packet.time_base
            for packet in container.demux(audio=0)
            if packet.duration
        )
    duration_ms = round(duration_seconds * 1000)
    if duration_ms <= 0:
        raise UnsupportedMediaError("The audio stream has no packets")
    check_audio_duration(duration_ms)
    files.upload_path.rename(files.content_path)
    return MediaProperties(file_format, duration_ms=duration_ms)


def process_video(files: MediaFiles) -> MediaProperties:
    with open_recording(files.upload_path) as container:
        file_format = VIDEO_FORMATS.get(get_video_stream(container).codec_context.name, MP4)
        remux_video(container, files.content_path, file_format)
    with open_recording(files.content_path) as container:
        image = decode_first_frame(container)
        duration_ms = (container.duration or 0) * 1000 // av.time_base
    save_thumbnail(image, files)
    return MediaProperties(file_format, image.width, image.height, duration_ms)


def remux_video(source: InputContainer, output_path: Path, file_format: FileFormat) -> None:
    """Copy the picture and sound, without the tags and data tracks that can hold a location."""
    video_stream = get_video_stream(source)
    check_pixel_count(video_stream.codec_context.width, video_stream.codec_context.height)
    streams: list[av.VideoStream | av.AudioStream] = [video_stream, *source.streams.audio[:1]]
    muxer_name = file_format.extension.removeprefix(".")
    # faststart puts the index first, so that playback begins before the download ends.
    options = {} if file_format == WEBM else {"movflags": "+faststart"}
    with av.open(str(output_path), "w", muxer_name, container_options=options) as output:
        output_streams = {
            stream.index: output.add_stream_from_template(stream, opaque=True) for stream in streams
        }
        if video_stream.codec_context.name == "hevc":
            # iOS does not play FFmpeg's default sample entry, hev1.
            output_streams[video_stream.index].codec_context.codec_tag = "hvc1"
        for packet in source.demux(*streams):
            if packet.is_corrupt:
                raise UnsupportedMediaError("The video is truncated or corrupt")
            # demux ends each stream with an empty packet.
            if packet.size:
                packet.stream = output_streams[packet.stream_index]
                output.mux(packet)


def decode_first_frame(container: InputContainer) -> Image.Image:
    frame = next(container.decode(get_video_stream(container)), None)
    if frame is None:
        raise UnsupportedMediaError("The video stream has no frames")
    image: Image.Image = frame.to_image()
    return image.rotate(frame.rotation, expand=True)
