from setka.accounts.models import Member, User
from setka.backoffice.errors import MemberEmailTakenError


def create_member(*, name: str, phone: str, email: str) -> Member:
    """Create a member without an account from normalized details. `phone` and `email` may be empty."""
    if email and (Member.objects.filter(email=email).exists() or User.objects.filter(email=email).exists()):
        raise MemberEmailTakenError
    return Member.objects.create(name=name, phone=phone, email=email)
