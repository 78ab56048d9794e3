from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import OperationalError

from setka.content.models import NewsItem
from setka.content.tasks import announce_published_news
from setka.content.tests.factories import NewsItemFactory
from setka.core.tests.concurrency import run_concurrently
from setka.notifications.models import NotificationKind


def test_published_item_is_announced(member):
    news_item = NewsItemFactory(title="School cup")

    announce_published_news()

    assert list(member.notifications.values_list("kind", "target_id", "context")) == [
        (NotificationKind.NEWS_PUBLISHED, news_item.id, {"title": "School cup"})
    ]


def test_every_due_item_is_announced(member):
    NewsItemFactory.create_batch(3)

    announce_published_news()

    assert member.notifications.count() == 3


def test_repeated_run_announces_once(member):
    NewsItemFactory()

    announce_published_news()
    announce_published_news()

    assert member.notifications.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_announce_once(member):
    NewsItemFactory()

    run_concurrently([announce_published_news] * 8)

    assert member.notifications.count() == 1


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(timedelta(seconds=-1), 0), (timedelta(), 1), (timedelta(days=1), 1), (timedelta(days=1, seconds=1), 0)],
)
def test_item_is_announced_only_within_a_day_after_publication(member, now, age, expected_count):
    NewsItemFactory(published_at=now - age)

    announce_published_news()

    assert member.notifications.count() == expected_count


def test_scheduled_item_is_announced_when_it_becomes_visible(member, now, time_machine):
    NewsItemFactory(published_at=now + timedelta(days=3))
    announce_published_news()
    time_machine.shift(timedelta(days=3))

    announce_published_news()

    assert member.notifications.get().created_at == now + timedelta(days=3)


def test_changing_the_publication_time_does_not_announce_again(member, now):
    NewsItemFactory(published_at=now - timedelta(hours=1))
    announce_published_news()
    NewsItem.objects.update(published_at=now)

    announce_published_news()

    assert member.notifications.count() == 1


def test_failed_announcement_is_retried_by_the_next_run(member):
    NewsItemFactory()
    with (
        patch("setka.content.services.create_news_notifications", side_effect=OperationalError),
        pytest.raises(OperationalError),
    ):
        announce_published_news()

    announce_published_news()

    assert member.notifications.count() == 1
