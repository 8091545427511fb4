from dataclasses import replace
from io import BytesIO
from zipfile import ZipFile

import pytest

from aangan.media import service
from aangan.media.file_names import build_file_name
from aangan.media.limits import MAX_BYTES_BY_KIND, MEGABYTE
from dev.sample_media import generate_audio, generate_video
from tests.support.chat import JPEG_BYTES, list_stored_files, request_upload, upload_media
from tests.support.clients import parse_error
from tests.support.ole import build_ole_file

ODT_CONTENT_TYPE = "application/vnd.oasis.opendocument.text"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
PDF_PART = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7\n'
CLOSING_BOUNDARY = b"\r\n--b--\r\n"


def build_zip(entries):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, text in entries.items():
            archive.writestr(name, text)
    return output.getvalue()


def build_ooxml_file(entry_name):
    return build_zip({"[Content_Types].xml": "", entry_name: ""})


async def post_document(client, content, **headers):
    return await client.post(
        "/media?kind=document", content=content, headers=MULTIPART_HEADERS | headers
    )


async def generate_forbidden_body():
    pytest.fail("The server must not read the body")
    yield b""


DOCUMENTS_BY_EXTENSION = {
    "pdf": b"%PDF-1.7\n",
    "docx": build_ooxml_file("word/document.xml"),
    "xlsx": build_ooxml_file("xl/workbook.xml"),
    "pptx": build_ooxml_file("ppt/presentation.xml"),
    "odt": build_zip({"mimetype": ODT_CONTENT_TYPE}),
    "doc": build_ole_file("WordDocument"),
    "xls": build_ole_file("Workbook"),
}
UNSUPPORTED_UPLOADS = {
    "apk": ("document", build_zip({"AndroidManifest.xml": "", "classes.dex": ""})),
    "msi": ("document", build_ole_file("Installer")),
    "truncated_docx": ("document", DOCUMENTS_BY_EXTENSION["docx"][:60]),
    "truncated_doc": ("document", DOCUMENTS_BY_EXTENSION["doc"][:600]),
    "svg": ("image", b"<svg onload='alert(1)'/>"),
    "truncated_jpeg": ("image", JPEG_BYTES[:5000]),
    "video_as_audio": ("audio", generate_video(1)),
    "audio_as_video": ("video", generate_audio(1)),
    "image_as_video": ("video", JPEG_BYTES),
    "truncated_mp4": ("video", generate_video(1)[:3000]),
    **{f"empty_{kind}": (kind, b"") for kind in MAX_BYTES_BY_KIND},
}


@pytest.mark.parametrize("extension", DOCUMENTS_BY_EXTENSION)
async def test_document_is_identified_by_content(homeowner, extension):
    media = await upload_media(homeowner, "document", DOCUMENTS_BY_EXTENSION[extension], "cv.bin")

    assert media["fileName"] == f"cv.{extension}"


@pytest.mark.parametrize("name", UNSUPPORTED_UPLOADS)
async def test_unsupported_content_is_refused_and_not_stored(settings, homeowner, name):
    response = await request_upload(homeowner, *UNSUPPORTED_UPLOADS[name], file_name="cv.pdf")

    assert parse_error(response) == (422, "media_unsupported")
    assert list_stored_files(settings) == []


async def test_file_at_size_limit_is_accepted(homeowner):
    media = await upload_media(homeowner, "document", b"%PDF-".ljust(20 * MEGABYTE))

    assert media["bytes"] == 20 * MEGABYTE


@pytest.mark.parametrize(
    ("kind", "max_megabytes"), [("image", 10), ("audio", 10), ("video", 50), ("document", 20)]
)
async def test_file_one_byte_over_limit_is_refused(homeowner, kind, max_megabytes):
    response = await request_upload(homeowner, kind, bytes(max_megabytes * MEGABYTE + 1))

    assert parse_error(response) == (413, "media_too_large")
    assert response.json()["params"] == {"maxMegabytes": max_megabytes}


async def test_oversized_content_length_is_refused_before_reading(homeowner):
    headers = {"Content-Length": str(60 * MEGABYTE)}

    response = await post_document(homeowner, generate_forbidden_body(), **headers)

    assert parse_error(response) == (413, "media_too_large")


async def test_endless_chunked_body_is_refused(homeowner):
    async def generate_endless_body():
        yield PDF_PART
        while True:
            yield bytes(MEGABYTE)

    response = await post_document(homeowner, generate_endless_body())

    assert parse_error(response) == (413, "media_too_large")


async def test_anonymous_upload_is_refused_before_reading(anonymous_client):
    response = await post_document(anonymous_client, generate_forbidden_body())

    assert parse_error(response) == (401, "not_authenticated")


async def test_upload_over_daily_limit_is_refused_before_reading(monkeypatch, homeowner):
    monkeypatch.setattr(service, "UPLOAD_LIMIT", replace(service.UPLOAD_LIMIT, max_count=1))
    await upload_media(homeowner)

    response = await post_document(homeowner, generate_forbidden_body())

    assert parse_error(response) == (429, "rate_limited")


async def test_body_cut_short_is_refused_and_not_stored(settings, homeowner):
    response = await post_document(homeowner, PDF_PART + bytes(1000))

    assert parse_error(response) == (422, "validation_failed")
    assert list_stored_files(settings) == []


@pytest.mark.parametrize("body", [{}, {"json": {}}, {"files": {"photo": b"%PDF-"}}])
async def test_body_without_file_part_is_refused(homeowner, body):
    response = await homeowner.post("/media?kind=document", **body)

    assert parse_error(response) == (422, "validation_failed")


async def test_running_upload_holds_no_database_connection(context, homeowner):
    connection_counts = []

    async def generate_body():
        yield PDF_PART
        connection_counts.append(context.session_factory().bind.pool.checkedout())
        yield CLOSING_BOUNDARY

    response = await post_document(homeowner, generate_body())

    assert (response.status_code, connection_counts) == (201, [0])


@pytest.mark.parametrize(
    ("client_name", "expected_name"),
    [
        ("मेरा बायोडाटा.PDF", "मेरा बायोडाटा.pdf"),
        ("../../cv.pdf", "cv.pdf"),
        ("C:\\Documents\\cv.pdf", "cv.pdf"),
        ("cv\r\n\x00\u202e.pdf", "cv.pdf"),
        ("cv.apk", "cv.pdf"),
        ("Salary 01.2027", "Salary 01.2027.pdf"),
        ("..", "document.pdf"),
        ("क" * 200, "क" * 80 + ".pdf"),
    ],
)
def test_file_name_is_one_safe_path_component(client_name, expected_name):
    assert build_file_name(client_name, "document", ".pdf") == expected_name
