from setka.accounts.errors import MemberDeactivatedError
from setka.accounts.models import Member


def validate_member_active(member: Member) -> None:
    if not member.is_active:
        raise MemberDeactivatedError
