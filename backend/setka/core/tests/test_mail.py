from setka.core.mail import send_email
from setka.core.models import SCHOOL_ID, School


def test_email_is_signed_with_the_contacts_that_the_school_has_set(db, mailoutbox):
    School.objects.create(id=SCHOOL_ID, name="Setka School", email="desk@setka.example")

    send_email(recipient="anna@example.com", subject="Subject", body="Body")

    assert mailoutbox[0].body == "Body\n\nSetka School\ndesk@setka.example\n"
