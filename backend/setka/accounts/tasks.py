from uuid import UUID

from celery import shared_task
from django.utils import timezone, translation
from django.utils.translation import gettext, gettext_lazy

from setka.accounts.models import CodePurpose, Member, TokenGrant, VerificationCode
from setka.core.mail import MAIL_ERRORS, send_email

CODE_SUBJECTS = {
    CodePurpose.LINK_ACCOUNT: gettext_lazy("Your code to finish registering"),
    CodePurpose.RESET_PASSWORD: gettext_lazy("Your code to reset the password"),
    CodePurpose.REQUEST_DELETION: gettext_lazy("Your code to request data deletion"),
}


@shared_task(autoretry_for=MAIL_ERRORS, retry_backoff=30, max_retries=5)
def send_welcome_email(member_id: UUID) -> None:
    member = Member.objects.filter(id=member_id, deactivated_at=None).first()
    if member is None:
        return
    with translation.override(member.language):
        body = gettext("Hello, %(name)s!\n\nYour account is ready. Open the app, pick a session and see you on court.")
        send_email(recipient=member.email, subject=gettext("Welcome to Setka"), body=body % {"name": member.name})


@shared_task(autoretry_for=MAIL_ERRORS, retry_backoff=5, max_retries=2)
def send_verification_code(code_id: UUID) -> None:
    unsent_code = VerificationCode.objects.filter(id=code_id, sent_at=None)
    code = unsent_code.select_related("member").first()
    if code is None:
        return
    with translation.override(code.language):
        subject = str(CODE_SUBJECTS[CodePurpose(code.purpose)])
        body = gettext(
            "Your code: %(code)s\n\nIt works once, for 15 minutes. If you did not ask for it, ignore this e-mail."
        )
        send_email(recipient=code.member.email, subject=subject, body=body % {"code": code.digits})
    unsent_code.update(sent_at=timezone.now())


@shared_task
def send_unsent_verification_codes() -> None:
    for code in VerificationCode.objects.filter(sent_at=None, expires_at__gt=timezone.now()):
        send_verification_code.delay(code.id)


@shared_task
def delete_expired_credentials() -> None:
    TokenGrant.objects.filter(expires_at__lte=timezone.now()).delete()
    VerificationCode.objects.filter(expires_at__lte=timezone.now()).delete()
