from datetime import timedelta

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from setka.backoffice.tests.locks import hold_row_lock
from setka.backoffice.tests.pages import get_instance_url, get_model_url, read_text, submit_form
from setka.content.models import Material, NewsItem
from setka.content.tests.factories import PDF_BYTES, NewsItemFactory
from setka.core.selectors import get_school
from setka.core.tests.concurrency import run_blocked_by
from setka.core.tests.rows import reload_row
from setka.passes.models import PassProduct
from setka.schedule.models import Hall
from setka.schedule.tests.factories import HallFactory, LevelFactory, SessionFactory


def post_product(client, **fields):
    defaults = {"name": "8 sessions", "sessions_total": 8, "valid_days": 30, "price": "7200"}
    return submit_form(client, get_model_url(PassProduct, "add"), **defaults | fields)


def post_settings(client, **fields):
    defaults = {"name": "Setka", "cancellation_deadline_hours": 4, "refund_session_price": "1200"}
    return submit_form(client, get_instance_url(get_school()), **defaults | fields)


def test_product_price_is_typed_in_roubles(administrator_client):
    post_product(administrator_client, price="7 200,50")

    assert PassProduct.objects.get().price == 720_050


def test_product_price_is_displayed_in_roubles(administrator_client, product):
    assert 'name="price" value="7 200"' in administrator_client.get(get_instance_url(product)).text


def test_zero_price_is_refused(administrator_client):
    assert "Enter a price above zero." in read_text(post_product(administrator_client, price="0"))


def test_product_levels_are_saved(administrator_client):
    level = LevelFactory()

    post_product(administrator_client, levels=[level.id])

    assert list(PassProduct.objects.get().levels.all()) == [level]


def test_level_of_a_product_cannot_be_deleted(administrator_client, product):
    level = LevelFactory()
    product.levels.add(level)

    assert submit_form(administrator_client, get_instance_url(level, "delete"), post="yes").status_code == 403


def test_only_a_hall_without_sessions_can_be_deleted(administrator_client):
    unused_hall, used_hall = HallFactory(), SessionFactory().hall

    for hall in (unused_hall, used_hall):
        submit_form(administrator_client, get_instance_url(hall, "delete"), post="yes")

    assert list(Hall.objects.all()) == [used_hall]


def test_added_news_item_appears_in_the_api_with_school_time(administrator_client, guest_client):
    fields = {"title": "School cup", "body": "Entries are open.", "published_at": "2025-01-10T12:00"}

    submit_form(administrator_client, get_model_url(NewsItem, "add"), **fields)

    [news_item] = guest_client.get("/api/v1/news").json()["results"]
    assert (news_item["title"], news_item["publishedAt"]) == ("School cup", "2025-01-10T12:00:00+03:00")


def test_edited_news_item_stays_announced(administrator_client, now):
    news_item = NewsItemFactory(announced_at=now)
    fields = {"title": "School cup", "body": news_item.body, "published_at": "2025-01-10T12:00"}

    submit_form(administrator_client, get_instance_url(news_item), **fields)

    assert NewsItem.objects.values_list("title", "announced_at").get() == ("School cup", now)


def test_uploaded_document_is_stored(administrator_client):
    fields = {"title": "Rules", "kind": "document", "published_at": "2025-01-10T12:00"}

    submit_form(
        administrator_client, get_model_url(Material, "add"), file=SimpleUploadedFile("rules.pdf", PDF_BYTES), **fields
    )

    with Material.objects.get().file.open() as stored_file:
        assert stored_file.read() == PDF_BYTES


def test_new_cancellation_deadline_applies_to_future_sessions(administrator_client):
    session = SessionFactory()

    post_settings(administrator_client, cancellation_deadline_hours=6)

    assert reload_row(session).cancellation_deadline == session.starts_at - timedelta(hours=6)


@pytest.mark.django_db(transaction=True)
def test_lock_timeout_rolls_back_settings_and_keeps_typed_values(administrator_client):
    with hold_row_lock(SessionFactory()):
        response = post_settings(administrator_client, name="Setka North", cancellation_deadline_hours=6)

    assert "The server is busy." in read_text(response)
    assert 'value="Setka North"' in response.text
    assert get_school().cancellation_deadline_hours == 4


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicate_name_is_reported_with_values_kept(administrator_client):
    response = run_blocked_by(
        lambda: HallFactory(name="Dinamo"),
        lambda: submit_form(administrator_client, get_model_url(Hall, "add"), name="Dinamo", address_text="36 Park St"),
    )

    assert "Someone else has just saved a change" in read_text(response)
    assert 'value="36 Park St"' in response.text
