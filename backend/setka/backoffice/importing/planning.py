"""Compares the records of a file with the database and decides what to create. It writes nothing."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field, replace

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from setka.accounts.models import Member, User
from setka.backoffice.importing.resources import MemberRecord, PassRecord
from setka.billing.models import PaymentMethod
from setka.passes.models import Pass


@dataclass(frozen=True)
class SkippedRecord:
    record: MemberRecord
    reason: str
    unverified_member: Member | None = None


@dataclass
class ImportPlan:
    # Members are identified by e-mail.
    new_members: dict[str, MemberRecord] = field(default_factory=dict)
    new_passes: list[tuple[str, PassRecord]] = field(default_factory=list)
    accepted_records: list[MemberRecord] = field(default_factory=list)
    skipped_records: list[SkippedRecord] = field(default_factory=list)
    unchanged_count: int = 0


def list_matching_members(records: list[MemberRecord]) -> QuerySet[Member]:
    return Member.objects.filter(email__in={record.email for record in records}).exclude(email="")


def plan_import(records: list[MemberRecord], matching_members: Iterable[Member]) -> ImportPlan:
    """An existing member keeps their details. A pass exists if its member, product and start date match a desk sale."""
    members = {member.email: member for member in matching_members}
    desk_passes = Pass.objects.filter(member__in=members.values(), order__payment_method=PaymentMethod.DESK)
    # A member may have bought two such passes on one day, so each stored pass matches only one record.
    unmatched_pass_counts = Counter(desk_passes.values_list("member__email", "product_id", "valid_from"))
    importable_records, skipped_records = _partition_records(records, members)
    plan = ImportPlan(skipped_records=skipped_records)

    for record in importable_records:
        is_accepted = record.email not in members and record.email not in plan.new_members
        if record.email not in members:
            first_record = plan.new_members.setdefault(record.email, record)
            if record.phone and not first_record.phone:
                plan.new_members[record.email] = replace(first_record, phone=record.phone)
        if record.pass_record is not None:
            pass_key = (record.email, record.pass_record.product.id, record.pass_record.valid_from)
            if unmatched_pass_counts[pass_key] > 0:
                unmatched_pass_counts[pass_key] -= 1
            else:
                plan.new_passes.append((record.email, record.pass_record))
                is_accepted = True

        if is_accepted:
            plan.accepted_records.append(record)
        else:
            plan.unchanged_count += 1
    return plan


def _partition_records(
    records: list[MemberRecord], members: dict[str, Member]
) -> tuple[list[MemberRecord], list[SkippedRecord]]:
    staff_emails = set(User.objects.filter(is_staff=True).values_list("email", flat=True))
    first_row_numbers: dict[tuple[str, PassRecord | None], int] = {}
    importable_records, skipped_records = [], []
    for record in records:
        member = members.get(record.email)
        first_row_number = first_row_numbers.setdefault((record.email, record.pass_record), record.row_number)
        if first_row_number != record.row_number:
            skipped_records.append(SkippedRecord(record, _("Repeats row %(row)d.") % {"row": first_row_number}))
        elif record.email in staff_emails:
            skipped_records.append(SkippedRecord(record, _("A staff account has this e-mail.")))
        elif member is not None and not member.is_active:
            skipped_records.append(SkippedRecord(record, _("This member's data is being deleted.")))
        elif member is not None and member.user_id is not None and member.email_verified_at is None:
            reason = _("An account in the app has this e-mail, but has not proved it.")
            skipped_records.append(SkippedRecord(record, reason, unverified_member=member))
        else:
            importable_records.append(record)
    return importable_records, skipped_records
