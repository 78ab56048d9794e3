"""Endpoints with which browser tests arrange their data."""

from datetime import date, datetime
from http import HTTPStatus
from typing import Any

from django.apps import apps
from django.core.management import call_command
from django.db import connection, transaction
from django.utils.module_loading import import_string
from psycopg import sql
from rest_framework.request import Request
from rest_framework.response import Response

from dev.gateway.services import record_paid_payment
from setka.core.views import PublicView

FACTORY_PATHS = {
    "booking": "setka.bookings.tests.factories.BookingFactory",
    "coach": "setka.schedule.tests.factories.CoachFactory",
    "hall": "setka.schedule.tests.factories.HallFactory",
    "level": "setka.schedule.tests.factories.LevelFactory",
    "material": "setka.content.tests.factories.MaterialFactory",
    "member": "setka.accounts.tests.factories.MemberFactory",
    "newsItem": "setka.content.tests.factories.NewsItemFactory",
    "pass": "setka.passes.tests.factories.PassFactory",
    "product": "setka.passes.tests.factories.PassProductFactory",
    "session": "setka.schedule.tests.factories.SessionFactory",
    "user": "setka.accounts.tests.factories.UserFactory",
}
MIGRATED_TABLES = {"auth_permission", "django_content_type", "django_migrations"}


def convert_attribute(name: str, value: Any) -> Any:
    if isinstance(value, dict):
        return apps.get_model(value["model"]).objects.get(id=value["id"])
    if name.endswith("_at"):
        return datetime.fromisoformat(value)
    if name in ("valid_from", "valid_until"):
        return date.fromisoformat(value)
    return value


class RowsView(PublicView):
    def delete(self, request: Request) -> Response:
        # Unlike TRUNCATE, DELETE cannot deadlock with a read that the previous test left in flight.
        with transaction.atomic(), connection.cursor() as cursor:
            for table_name in set(connection.introspection.table_names()) - MIGRATED_TABLES:
                cursor.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table_name)))
        return Response(status=HTTPStatus.NO_CONTENT)


class FactoryView(PublicView):
    def post(self, request: Request, factory_name: str) -> Response:
        """Create a row. The response can be passed as an attribute of a later row."""
        attributes = {name: convert_attribute(name, value) for name, value in dict(request.data).items()}
        row = import_string(FACTORY_PATHS[factory_name])(**attributes)
        if factory_name == "pass":
            record_paid_payment(row.order)
        return Response({"model": row._meta.label, "id": row.id}, status=HTTPStatus.CREATED)


class SeedView(PublicView):
    def post(self, request: Request) -> Response:
        call_command("seed_demo")
        return Response(status=HTTPStatus.NO_CONTENT)
