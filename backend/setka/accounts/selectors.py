from setka.accounts.models import Member


def find_active_member(email: str) -> Member | None:
    return Member.objects.exclude(email="").filter(email=email, deactivated_at=None).first()
