"""The formats in which media is stored and served."""

from typing import NamedTuple


class FileFormat(NamedTuple):
    content_type: str
    extension: str


class MediaProperties(NamedTuple):
    file_format: FileFormat
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None


JPEG = FileFormat("image/jpeg", ".jpg")
PDF = FileFormat("application/pdf", ".pdf")

# By the first name of FFmpeg's demuxer.
AUDIO_FORMATS = {
    "mov": FileFormat("audio/mp4", ".m4a"),
    "matroska": FileFormat("audio/webm", ".webm"),
    "aac": FileFormat("audio/aac", ".aac"),
    "amr": FileFormat("audio/amr", ".amr"),
    "mp3": FileFormat("audio/mpeg", ".mp3"),
    "ogg": FileFormat("audio/ogg", ".ogg"),
    "wav": FileFormat("audio/wav", ".wav"),
}
MP4 = FileFormat("video/mp4", ".mp4")
WEBM = FileFormat("video/webm", ".webm")
# By video codec, for the codecs that are not stored in MP4.
VIDEO_FORMATS = {"vp8": WEBM, "vp9": WEBM, "h263": FileFormat("video/3gpp", ".3gp")}

OOXML_PREFIX = "application/vnd.openxmlformats-officedocument"
# By the top-level directory of the ZIP archive.
OOXML_FORMATS = {
    "word": FileFormat(f"{OOXML_PREFIX}.wordprocessingml.document", ".docx"),
    "xl": FileFormat(f"{OOXML_PREFIX}.spreadsheetml.sheet", ".xlsx"),
    "ppt": FileFormat(f"{OOXML_PREFIX}.presentationml.presentation", ".pptx"),
}
# By the name of the main stream of the OLE file.
OLE_FORMATS = {
    "WordDocument": FileFormat("application/msword", ".doc"),
    "Workbook": FileFormat("application/vnd.ms-excel", ".xls"),
    "PowerPoint Document": FileFormat("application/vnd.ms-powerpoint", ".ppt"),
}
OPEN_DOCUMENT_FORMATS = (
    FileFormat("application/vnd.oasis.opendocument.text", ".odt"),
    FileFormat("application/vnd.oasis.opendocument.spreadsheet", ".ods"),
    FileFormat("application/vnd.oasis.opendocument.presentation", ".odp"),
)
DOCUMENT_CONTENT_TYPES = tuple(
    file_format.content_type
    for file_format in (PDF, *OOXML_FORMATS.values(), *OLE_FORMATS.values(), *OPEN_DOCUMENT_FORMATS)
)
