import re
from pathlib import Path

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile, TemporaryUploadedFile
from django.forms import modelform_factory

from setka.content.files import MAX_FILE_BYTES
from setka.content.models import Material
from setka.content.tests.factories import MP4_BYTES, PDF_BYTES

pytestmark = pytest.mark.django_db

MaterialForm = modelform_factory(Material, fields=["title", "kind", "body", "file", "url"])
EXTERNAL_URL = "https://video.example/serve"


def build_form(kind, *, file=None, instance=None, **fields):
    return MaterialForm({"title": "Serving", "kind": kind, **fields}, {"file": file}, instance=instance)


def build_video_file():
    return SimpleUploadedFile("serve.mp4", MP4_BYTES)


def build_document_file():
    return SimpleUploadedFile("rules.pdf", PDF_BYTES)


def test_article_with_body_is_valid():
    assert build_form("article", body="## Toss").errors == {}


def test_article_requires_body():
    assert build_form("article", body=" \n").errors == {"body": ["An article needs a text."]}


def test_article_rejects_file():
    form = build_form("article", body="## Toss", file=build_document_file())

    assert form.errors == {"file": ["An article has no file or link."]}


def test_article_rejects_url():
    form = build_form("article", body="## Toss", url=EXTERNAL_URL)

    assert form.errors == {"url": ["An article has no file or link."]}


@pytest.mark.parametrize("kind", ["video", "document"])
def test_material_with_url_is_valid(kind):
    assert build_form(kind, url=EXTERNAL_URL).errors == {}


@pytest.mark.parametrize("kind", ["video", "document"])
def test_material_requires_file_or_url(kind):
    assert build_form(kind).errors == {"file": ["Upload a file or enter a link."]}


def test_material_rejects_file_together_with_url():
    form = build_form("video", file=build_video_file(), url=EXTERNAL_URL)

    assert form.errors == {"url": ["Keep either the file or the link, not both."]}


@pytest.mark.parametrize(("kind", "build_file"), [("video", build_document_file), ("document", build_video_file)])
def test_file_type_must_match_kind(kind, build_file):
    form = build_form(kind, file=build_file())

    assert form.errors == {"file": ["A video needs an MP4 file, and a document needs a PDF file."]}


@pytest.mark.parametrize("url", ["http://video.example/serve", "ftp://video.example/serve", "javascript:alert(1)"])
def test_url_must_use_an_allowed_scheme(settings, url):
    settings.ALLOWED_URL_SCHEMES = ["https"]

    assert build_form("video", url=url).has_error("url")


@pytest.mark.parametrize(
    ("kind", "file_name", "content"),
    [
        ("document", "rules.html", PDF_BYTES),
        ("document", "rules", PDF_BYTES),
        ("document", "rules.pdf", b"<script>alert(1)</script>"),
        ("video", "serve.mp4", PDF_BYTES),
    ],
)
def test_file_needs_a_supported_extension_and_matching_content(kind, file_name, content):
    assert build_form(kind, file=SimpleUploadedFile(file_name, content)).has_error("file", "unsupported_file_type")


@pytest.mark.parametrize(("byte_count", "is_rejected"), [(MAX_FILE_BYTES, False), (MAX_FILE_BYTES + 1, True)])
def test_file_size_limit_is_inclusive(byte_count, is_rejected):
    with TemporaryUploadedFile("serve.mp4", "video/mp4", byte_count, charset=None) as file:
        file.write(MP4_BYTES)
        file.truncate(byte_count)

        assert build_form("video", file=file).has_error("file", "file_too_large") == is_rejected


def test_file_is_stored_under_a_random_name():
    material = build_form("document", file=SimpleUploadedFile("Правила школы.PDF", PDF_BYTES)).save()

    assert re.fullmatch(r"materials/[0-9a-f-]{36}\.pdf", material.file.name)


def test_file_is_stored_unchanged():
    material = build_form("video", file=build_video_file()).save()

    assert Path(material.file.path).read_bytes() == MP4_BYTES


def test_editing_another_field_keeps_the_stored_file():
    stored_name = build_form("video", file=build_video_file()).save().file.name

    material = build_form("video", body="Watch the toss.", instance=Material.objects.get()).save()

    assert material.file.name == stored_name


def test_missing_stored_file_is_a_field_error():
    Path(build_form("video", file=build_video_file()).save().file.path).unlink()

    assert build_form("video", instance=Material.objects.get()).has_error("file", "file_missing")
