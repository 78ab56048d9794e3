import gzip
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import connection
from djangorestframework_camel_case.render import CamelCaseJSONRenderer
from rest_framework.test import APIClient

from setka.bookings.services.bookings import create_booking
from setka.bookings.services.sessions import cancel_session, update_session
from setka.passes.tests.factories import PassFactory
from setka.schedule.models import TrainingSession
from setka.schedule.serializers import SessionSerializer, serialize_session
from setka.schedule.services import create_session
from setka.schedule.tests.details import build_details
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db


def get_schedule(headers=None):
    return APIClient().get("/api/v1/sessions", headers=headers)


def list_values(field):
    return [session[field] for session in get_schedule().json()]


@pytest.fixture
def session():
    """A session that is in the cached schedule."""
    cached_session = SessionFactory()
    get_schedule()
    return cached_session


def test_cached_schedule_takes_one_query(session, django_assert_num_queries):
    with django_assert_num_queries(1):
        assert list_values("id") == [str(session.id)]


def test_schedule_shows_a_created_session(session):
    new_session = create_session(build_details(session, starts_at=session.ends_at))

    assert list_values("id") == [str(session.id), str(new_session.id)]


def test_schedule_shows_an_updated_session(session):
    update_session(session_id=session.id, details=build_details(session, description="Serving"))

    assert list_values("description") == ["Serving"]


def test_schedule_shows_a_cancelled_session(session):
    cancel_session(session_id=session.id)

    assert list_values("status") == ["cancelled"]


def test_schedule_shows_a_new_booked_count(session):
    member_pass = PassFactory()

    create_booking(member_id=member_pass.member_id, session_id=session.id, pass_id=member_pass.id)

    assert list_values("bookedCount") == [1]


def test_schedule_omits_a_deleted_session(session):
    session.delete()

    assert list_values("id") == []


def test_schedule_omits_a_session_moved_out_of_the_range(session):
    details = build_details(session, starts_at=session.starts_at + timedelta(days=20))

    update_session(session_id=session.id, details=details)

    assert list_values("id") == []


def test_schedule_shows_a_replacement_with_the_same_version(session):
    session.delete()
    replacement = SessionFactory(version=session.version)

    assert list_values("id") == [str(replacement.id)]


def test_session_that_existed_only_during_rendering_is_not_served_again():
    def execute_with_temporary_session(execute, sql, *arguments):
        if 'ORDER BY "schedule_trainingsession"' not in sql:
            return execute(sql, *arguments)
        temporary_session = SessionFactory()
        result = execute(sql, *arguments)
        temporary_session.delete()
        return result

    with connection.execute_wrapper(execute_with_temporary_session):
        assert len(list_values("id")) == 1

    assert list_values("id") == []


def test_matching_etag_returns_304(session):
    etag = get_schedule()["ETag"]

    response = get_schedule({"If-None-Match": etag})

    assert (response.status_code, response.content, response["ETag"]) == (304, b"", etag)


def test_etag_from_before_a_change_returns_200(session):
    etag = get_schedule()["ETag"]
    cancel_session(session_id=session.id)

    assert get_schedule({"If-None-Match": etag}).status_code == 200


def test_gzip_body_equals_the_plain_body(session):
    response = get_schedule({"Accept-Encoding": "br, gzip"})

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == get_schedule().content


def test_http_caches_must_revalidate_each_encoding(session):
    response = get_schedule()

    assert response["Cache-Control"] == "no-cache"
    assert "Accept-Encoding" in response["Vary"]


def test_change_renders_only_the_changed_session(session):
    SessionFactory.create_batch(3)
    get_schedule()
    cancel_session(session_id=session.id)

    with patch("setka.schedule.cache.serialize_session", wraps=serialize_session) as serialize:
        get_schedule()

    serialize.assert_called_once_with(session)


def test_partly_rendered_schedule_equals_a_fully_rendered_one(session):
    SessionFactory.create_batch(3, starts_at=session.starts_at + timedelta(hours=2))
    get_schedule()
    update_session(
        session_id=session.id, details=build_details(session, starts_at=session.starts_at + timedelta(hours=2))
    )
    expected_rows = SessionSerializer(TrainingSession.objects.order_by("starts_at", "id"), many=True).data

    assert get_schedule().content == CamelCaseJSONRenderer().render(expected_rows)


def test_session_changed_during_rendering_appears_once(session):
    other_session = SessionFactory(starts_at=session.ends_at)

    def execute_after_change(execute, sql, *arguments):
        if 'ORDER BY "schedule_trainingsession"."starts_at"' in sql:
            cancel_session(session_id=session.id)
        return execute(sql, *arguments)

    with connection.execute_wrapper(execute_after_change):
        assert list_values("status") == ["cancelled", other_session.status]
