from uuid import uuid4

import factory
from factory.django import DjangoModelFactory, Password

from setka.accounts.models import Member, User

PASSWORD = "test-password"


def generate_email():
    return f"user-{uuid4().hex[:12]}@example.com"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.LazyFunction(generate_email)
    password = Password(PASSWORD)


class MemberFactory(DjangoModelFactory):
    """A registered member. With user=None, a member who has no account."""

    class Meta:
        model = Member

    name = "Anna Kuznetsova"
    phone = "+79161234567"
    email = factory.LazyFunction(generate_email)
    user = factory.SubFactory(UserFactory, email=factory.SelfAttribute("..email"))
