from smtplib import SMTPException

from django.core.mail import send_mail

from setka.core.selectors import get_school

MAIL_ERRORS = (SMTPException, OSError)


def send_email(*, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text e-mail signed with the school's name and contacts."""
    school = get_school()
    signature = "\n".join(line for line in (school.name, school.phone, school.email) if line)
    send_mail(subject, f"{body}\n\n{signature}\n", from_email=None, recipient_list=[recipient])
