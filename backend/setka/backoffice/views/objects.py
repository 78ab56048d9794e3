"""Base pages that load the object named in the URL."""

from functools import cached_property
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.utils.translation import gettext as _

from setka.accounts.models import Member
from setka.backoffice.navigation import MEMBERS, TIMETABLE, Link
from setka.backoffice.roles import filter_visible_sessions
from setka.backoffice.views.base import PageView
from setka.passes.models import Pass
from setka.schedule.models import TrainingSession


def build_member_breadcrumbs(member: Member) -> list[Link]:
    return [MEMBERS, Link(str(member), reverse("backoffice:member", args=[member.id]))]


def build_timetable_link(session: TrainingSession) -> Link:
    return Link(TIMETABLE.label, f"{TIMETABLE.url}?date={session.local_date}")


def get_roster_url(session_id: UUID) -> str:
    return reverse("backoffice:roster", args=[session_id])


class MemberPageView(PageView):
    @cached_property
    def member(self) -> Member:
        return get_object_or_404(Member, id=self.kwargs["member_id"])

    def get_breadcrumbs(self) -> list[Link]:
        return build_member_breadcrumbs(self.member)


class PassPageView(PageView):
    @cached_property
    def member_pass(self) -> Pass:
        return get_object_or_404(Pass.objects.select_related("member", "order"), id=self.kwargs["pass_id"])

    def get_breadcrumbs(self) -> list[Link]:
        pass_link = Link(self.member_pass.name, reverse("backoffice:pass", args=[self.member_pass.id]))
        return [*build_member_breadcrumbs(self.member_pass.member), pass_link]


class SessionPageView(PageView):
    @cached_property
    def session(self) -> TrainingSession:
        sessions = filter_visible_sessions(TrainingSession.objects.all(), self.user)
        return get_object_or_404(sessions, id=self.kwargs["session_id"])

    def get_breadcrumbs(self) -> list[Link]:
        return [build_timetable_link(self.session), Link(_("Roster"), get_roster_url(self.session.id))]
