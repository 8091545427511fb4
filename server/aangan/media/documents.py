"""Identifies PDF and office documents by their content. They are stored unchanged."""

from codecs import BOM_UTF8
from pathlib import Path
from zipfile import BadZipFile, ZipFile

import olefile

from aangan.media.formats import (
    OLE_FORMATS,
    OOXML_FORMATS,
    OPEN_DOCUMENT_FORMATS,
    PDF,
    FileFormat,
    MediaProperties,
)
from aangan.media.limits import UnsupportedMediaError
from aangan.media.storage import MediaFiles

HEADER_BYTES = 1024
PDF_SIGNATURE = b"%PDF-"
ZIP_SIGNATURE = b"PK\x03\x04"


def process_document(files: MediaFiles) -> MediaProperties:
    try:
        file_format = identify_document(files.upload_path)
    except (BadZipFile, NotImplementedError, OSError, ValueError) as error:
        raise UnsupportedMediaError("The document is truncated or corrupt") from error
    if file_format is None:
        raise UnsupportedMediaError("file must be a PDF, Microsoft Office or OpenDocument file")
    files.upload_path.rename(files.content_path)
    return MediaProperties(file_format)


def identify_document(path: Path) -> FileFormat | None:
    with path.open("rb") as file:
        header = file.read(HEADER_BYTES)
    if header.removeprefix(BOM_UTF8).lstrip().startswith(PDF_SIGNATURE):
        return PDF
    if header.startswith(ZIP_SIGNATURE):
        return identify_open_document(header) or identify_ooxml_document(path)
    if header.startswith(olefile.MAGIC):
        return identify_ole_document(path)
    return None


def identify_open_document(header: bytes) -> FileFormat | None:
    # The archive's first entry is named "mimetype" and holds the uncompressed content type.
    for file_format in OPEN_DOCUMENT_FORMATS:
        if f"mimetype{file_format.content_type}".encode() in header:
            return file_format
    return None


def identify_ooxml_document(path: Path) -> FileFormat | None:
    with ZipFile(path) as archive:
        root_names = {name.partition("/")[0] for name in archive.namelist()}
    for directory_name, file_format in OOXML_FORMATS.items():
        if {"[Content_Types].xml", directory_name} <= root_names:
            return file_format
    return None


def identify_ole_document(path: Path) -> FileFormat | None:
    with path.open("rb") as file:
        ole_file = olefile.OleFileIO(file)
        for stream_name, file_format in OLE_FORMATS.items():
            if ole_file.exists(stream_name):
                return file_format
    return None
