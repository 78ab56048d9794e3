from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import factory
import pytest
from django.core.files.base import ContentFile

from setka.content.models import MaterialKind
from setka.content.tests.factories import PDF_BYTES, MaterialFactory, NewsItemFactory

PUBLISHED_AT = datetime(2025, 1, 9, 9, tzinfo=UTC)

parametrize_endpoints = pytest.mark.parametrize(
    ("path", "item_factory"), [("/api/v1/news", NewsItemFactory), ("/api/v1/materials", MaterialFactory)]
)
parametrize_paths = pytest.mark.parametrize("path", ["/api/v1/news", "/api/v1/materials"])


def list_titles(response):
    return [item["title"] for item in response.json()["results"]]


def test_get_news_item_returns_its_fields(guest_client):
    news_item = NewsItemFactory(
        title="School cup", body="Entries are open.", image=factory.django.ImageField(), published_at=PUBLISHED_AT
    )

    assert guest_client.get(f"/api/v1/news/{news_item.id}").json() == {
        "id": str(news_item.id),
        "title": "School cup",
        "body": "Entries are open.",
        "imageUrl": f"http://testserver/media/{news_item.image.name}",
        "publishedAt": "2025-01-09T12:00:00+03:00",
    }


def test_news_item_without_image_has_null_image_url(guest_client):
    assert guest_client.get(f"/api/v1/news/{NewsItemFactory().id}").json()["imageUrl"] is None


def test_get_article_returns_its_fields(guest_client):
    material = MaterialFactory(title="Serving", body="## Toss", published_at=PUBLISHED_AT)

    assert guest_client.get(f"/api/v1/materials/{material.id}").json() == {
        "id": str(material.id),
        "title": "Serving",
        "kind": "article",
        "body": "## Toss",
        "url": None,
        "publishedAt": "2025-01-09T12:00:00+03:00",
    }


def test_material_with_file_has_its_absolute_url(guest_client):
    material = MaterialFactory(kind=MaterialKind.DOCUMENT, file=ContentFile(PDF_BYTES, name="rules.pdf"))

    response = guest_client.get(f"/api/v1/materials/{material.id}")

    assert response.json()["url"] == f"http://testserver/media/{material.file.name}"


def test_material_with_link_has_the_external_url(guest_client):
    material = MaterialFactory(kind=MaterialKind.VIDEO, url="https://video.example/serve")

    assert guest_client.get(f"/api/v1/materials/{material.id}").json()["url"] == "https://video.example/serve"


def test_material_without_text_has_null_body(guest_client):
    material = MaterialFactory(kind=MaterialKind.VIDEO, body="", url="https://video.example/serve")

    assert guest_client.get(f"/api/v1/materials/{material.id}").json()["body"] is None


@parametrize_endpoints
def test_list_is_ordered_newest_first(guest_client, now, path, item_factory):
    for title, age_days in [("Middle", 2), ("Newest", 1), ("Oldest", 3)]:
        item_factory(title=title, published_at=now - timedelta(days=age_days))

    assert list_titles(guest_client.get(path)) == ["Newest", "Middle", "Oldest"]


@parametrize_endpoints
def test_pages_contain_each_item_once_when_publication_times_are_equal(guest_client, path, item_factory):
    items = item_factory.create_batch(35, published_at=PUBLISHED_AT)

    first_page = guest_client.get(path)
    second_page = guest_client.get(first_page.json()["next"])

    assert sorted(list_titles(first_page) + list_titles(second_page)) == sorted(item.title for item in items)


@parametrize_endpoints
def test_list_omits_future_item(guest_client, now, path, item_factory):
    item_factory(published_at=now + timedelta(seconds=1))

    assert guest_client.get(path).json() == {"next": None, "previous": None, "results": []}


@parametrize_endpoints
def test_get_future_item_returns_404(member_client, now, path, item_factory):
    item = item_factory(published_at=now + timedelta(seconds=1))

    assert member_client.get(f"{path}/{item.id}").status_code == 404


@parametrize_endpoints
def test_item_is_visible_exactly_at_its_publication_time(guest_client, now, time_machine, path, item_factory):
    item_factory(title="Scheduled", published_at=now + timedelta(days=1))

    time_machine.shift(timedelta(days=1))

    assert list_titles(guest_client.get(path)) == ["Scheduled"]


@parametrize_endpoints
def test_markup_is_returned_unchanged_as_json_text(guest_client, path, item_factory):
    markup = '<script>alert("snake_case & more")</script>'

    response = guest_client.get(f"{path}/{item_factory(title=markup, body=markup).id}", HTTP_ACCEPT="text/html, */*")

    assert response["Content-Type"] == "application/json"
    assert (response.json()["title"], response.json()["body"]) == (markup, markup)


@parametrize_endpoints
def test_list_runs_one_query(guest_client, django_assert_num_queries, path, item_factory):
    item_factory.create_batch(5)

    with django_assert_num_queries(1):
        guest_client.get(path)


@parametrize_paths
def test_list_ignores_invalid_token(guest_client, path):
    assert guest_client.get(path, HTTP_AUTHORIZATION="Bearer expired").status_code == 200


@parametrize_paths
def test_member_cannot_create_item(member_client, path):
    assert member_client.post(path, {"title": "Title", "body": "Text"}).status_code == 405


@parametrize_paths
def test_get_unknown_id_returns_not_found(guest_client, path):
    response = guest_client.get(f"{path}/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@parametrize_paths
@pytest.mark.parametrize("cursor", ["not-base64", b64encode(b"p=not-a-date")])
def test_malformed_cursor_returns_400(guest_client, path, cursor):
    assert guest_client.get(path, {"cursor": cursor}).status_code == 400
