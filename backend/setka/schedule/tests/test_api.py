from datetime import datetime
from uuid import uuid4

import pytest

from setka.core.tests.responses import get_invalid_fields, get_outcome
from setka.schedule.models import SessionStatus
from setka.schedule.tests.factories import CoachFactory, HallFactory, LevelFactory, SessionFactory


def create_sessions(*start_times):
    return [SessionFactory(starts_at=datetime.fromisoformat(f"{start_time}+03:00")) for start_time in start_times]


def list_start_times(client, query=""):
    return [session["startsAt"].removesuffix(":00+03:00") for session in client.get(f"/api/v1/sessions?{query}").json()]


def test_session_has_the_same_fields_in_the_list_and_the_detail(guest_client):
    [session] = create_sessions("2030-03-04T19:00")
    expected = {
        "id": str(session.id),
        "hallId": str(session.hall_id),
        "levelId": str(session.level_id),
        "coachId": str(session.coach_id),
        "startsAt": "2030-03-04T19:00:00+03:00",
        "endsAt": "2030-03-04T20:30:00+03:00",
        "capacity": 12,
        "bookedCount": 0,
        "waitlistCount": 0,
        "description": "",
        "status": "scheduled",
        "singlePrice": 120_000,
        "cancellationDeadline": "2030-03-04T15:00:00+03:00",
        "version": 0,
    }

    assert guest_client.get(f"/api/v1/sessions/{session.id}").json() == expected
    assert guest_client.get("/api/v1/sessions?from=2030-03-04").json() == [expected]


def test_date_range_includes_both_whole_school_days_in_start_order(guest_client):
    create_sessions("2030-03-06T00:00", "2030-03-05T23:59", "2030-03-04T00:00", "2030-03-03T23:59")

    assert list_start_times(guest_client, "from=2030-03-04&to=2030-03-05") == ["2030-03-04T00:00", "2030-03-05T23:59"]


@pytest.mark.parametrize(
    ("current_time", "expected"),
    [
        ("2030-03-01T23:59:59+03:00", ["2030-03-01T10:00", "2030-03-14T23:00"]),
        ("2030-03-02T00:00:00+03:00", ["2030-03-14T23:00", "2030-03-15T00:00"]),
    ],
)
def test_default_range_of_14_days_rolls_over_at_school_midnight(guest_client, time_machine, current_time, expected):
    time_machine.move_to(datetime.fromisoformat(current_time).timestamp(), tick=False)
    create_sessions("2030-03-01T10:00", "2030-03-14T23:00", "2030-03-15T00:00")

    assert list_start_times(guest_client) == expected


@pytest.mark.parametrize("query", ["from=2030-03-01&to=2030-03-01", "from=2030-03-01&to=2030-03-31", "from=2999-12-31"])
def test_range_of_1_to_31_days_is_valid(guest_client, query):
    assert guest_client.get(f"/api/v1/sessions?{query}").json() == []


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ("from=2030-03-01&to=2030-04-01", "to"),
        ("from=2030-03-02&to=2030-03-01", "to"),
        ("from=2030-02-30", "from"),
        ("from=0001-01-01", "from"),
        ("from=9999-12-31", "from"),
        ("from=2030-03-01T00:00", "from"),
        ("from=", "from"),
        ("to=tomorrow", "to"),
        ("to=%00", "to"),
        ("to=%ED%A0%80", "to"),
    ],
)
def test_invalid_range_returns_400(guest_client, query, field):
    assert get_invalid_fields(guest_client.get(f"/api/v1/sessions?{query}")) == {field}


def test_cancelled_session_stays_in_the_schedule(guest_client):
    SessionFactory(status=SessionStatus.CANCELLED)

    assert [session["status"] for session in guest_client.get("/api/v1/sessions").json()] == ["cancelled"]


@pytest.mark.parametrize("resource", ["sessions", "coaches"])
def test_unknown_id_returns_404(guest_client, resource):
    assert get_outcome(guest_client.get(f"/api/v1/{resource}/{uuid4()}")) == (404, "not_found")


def test_hall_has_its_address(guest_client):
    hall = HallFactory(name="North", address_text="1 Lenina St")

    expected = {"id": str(hall.id), "name": "North", "addressText": "1 Lenina St"}
    assert guest_client.get("/api/v1/halls").json() == [expected]


def test_levels_are_sorted_by_order(guest_client):
    LevelFactory(name="Advanced", order=2)
    LevelFactory(name="Beginner", order=1)

    assert [level["name"] for level in guest_client.get("/api/v1/levels").json()] == ["Beginner", "Advanced"]


@pytest.mark.parametrize(("photo", "url"), [("", None), ("coaches/a.webp", "http://testserver/media/coaches/a.webp")])
def test_coach_has_levels_and_an_absolute_photo_url(guest_client, photo, url):
    coach, level = CoachFactory(name="Igor Orlov", bio="Setter", photo=photo), LevelFactory()
    coach.levels.add(level)

    assert guest_client.get(f"/api/v1/coaches/{coach.id}").json() == {
        "id": str(coach.id),
        "name": "Igor Orlov",
        "photoUrl": url,
        "bio": "Setter",
        "levelIds": [str(level.id)],
    }


@pytest.mark.parametrize("resource", ["sessions", "halls", "levels", "coaches"])
def test_member_and_guest_receive_the_same_list(guest_client, member_client, resource):
    SessionFactory()

    assert member_client.get(f"/api/v1/{resource}").json() == guest_client.get(f"/api/v1/{resource}").json()


@pytest.mark.parametrize("resource", ["sessions", "halls", "levels", "coaches"])
def test_member_cannot_write_school_data(member_client, resource):
    assert member_client.post(f"/api/v1/{resource}", {}).status_code == 405


@pytest.mark.parametrize("row_count", [1, 10])
@pytest.mark.parametrize(("resource", "query_count"), [("sessions", 2), ("halls", 1), ("levels", 1), ("coaches", 2)])
def test_list_query_count_is_constant(guest_client, django_assert_num_queries, resource, query_count, row_count):
    SessionFactory.create_batch(row_count)

    with django_assert_num_queries(query_count):
        assert len(guest_client.get(f"/api/v1/{resource}").json()) == row_count
