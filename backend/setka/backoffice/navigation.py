from dataclasses import dataclass
from typing import Any

from django.http import HttpRequest
from django.urls import reverse_lazy
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy
from django_stubs_ext import StrOrPromise

from setka.backoffice.roles import get_staff_user


@dataclass(frozen=True)
class Link:
    label: StrOrPromise
    url: StrOrPromise
    icon: str = ""


HOME = Link(_("Today"), reverse_lazy("admin:index"), "home")
TIMETABLE = Link(_("Timetable"), reverse_lazy("backoffice:timetable"), "calendar_month")
SESSIONS = Link(
    pgettext_lazy("training", "Sessions"),
    reverse_lazy("admin:schedule_trainingsession_changelist"),
    "sports_volleyball",
)
MEMBERS = Link(_("Members"), reverse_lazy("admin:accounts_member_changelist"), "group")
TRANSACTIONS = Link(_("Transactions"), reverse_lazy("admin:billing_transaction_changelist"), "payments")
ORDERS = Link(_("Orders"), reverse_lazy("admin:billing_order_changelist"), "receipt_long")
SETTINGS = Link(_("Settings"), reverse_lazy("admin:core_school_changelist"), "settings")

COACH_MENU: list[tuple[StrOrPromise, list[Link]]] = [("", [HOME, TIMETABLE])]
ADMINISTRATOR_MENU: list[tuple[StrOrPromise, list[Link]]] = [
    (
        "",
        [
            HOME,
            TIMETABLE,
            SESSIONS,
            MEMBERS,
            Link(_("Bookings"), reverse_lazy("admin:bookings_booking_changelist"), "event_available"),
        ],
    ),
    (
        _("Money"),
        [
            Link(_("Passes"), reverse_lazy("admin:passes_pass_changelist"), "credit_card"),
            TRANSACTIONS,
            ORDERS,
            Link(_("Pass products"), reverse_lazy("admin:passes_passproduct_changelist"), "sell"),
        ],
    ),
    (
        _("School"),
        [
            Link(_("News"), reverse_lazy("admin:content_newsitem_changelist"), "newspaper"),
            Link(_("Materials"), reverse_lazy("admin:content_material_changelist"), "menu_book"),
            Link(_("Coaches"), reverse_lazy("admin:schedule_coach_changelist"), "sports"),
            Link(_("Halls"), reverse_lazy("admin:schedule_hall_changelist"), "location_on"),
            Link(_("Levels"), reverse_lazy("admin:schedule_level_changelist"), "signal_cellular_alt"),
        ],
    ),
    (
        _("Administration"),
        [
            Link(_("Staff accounts"), reverse_lazy("admin:backoffice_staffaccount_changelist"), "badge"),
            Link(_("Activity log"), reverse_lazy("admin:admin_logentry_changelist"), "history"),
            SETTINGS,
        ],
    ),
]


def build_sidebar(request: HttpRequest) -> list[dict[str, Any]]:
    menu = ADMINISTRATOR_MENU if get_staff_user(request).is_superuser else COACH_MENU
    return [
        {"title": title, "items": [{"title": link.label, "link": str(link.url), "icon": link.icon} for link in links]}
        for title, links in menu
    ]
