"""Sends one delivery over its channel."""

from uuid import UUID

from django.utils import translation

from setka.core.after_commit import CHANNEL_LAYER_ERRORS, get_member_group, publish_event_now
from setka.core.mail import MAIL_ERRORS, send_email
from setka.notifications.errors import ExpiredDeviceTokenError, TemporaryDeliveryError
from setka.notifications.messages import render_message
from setka.notifications.models import Delivery, DeliveryChannel, DevicePlatform, Notification
from setka.notifications.push.apns import get_apns_sender
from setka.notifications.push.fcm import get_fcm_sender
from setka.notifications.push.message import build_push_message
from setka.notifications.selectors import list_reachable_devices

NOTIFICATION_CREATED_EVENT = {"type": "notification_created"}


def send_delivery(delivery: Delivery) -> None:
    """Raises TemporaryDeliveryError or PermanentDeliveryError."""
    notification = delivery.notification
    with translation.override(notification.member.language):
        if delivery.device_id is not None:
            _send_push(notification, delivery.device_id)
        elif delivery.channel == DeliveryChannel.EMAIL:
            _send_email(notification)
        else:
            _send_socket_event(notification)


def _send_socket_event(notification: Notification) -> None:
    try:
        publish_event_now(get_member_group(notification.member_id), NOTIFICATION_CREATED_EVENT)
    except CHANNEL_LAYER_ERRORS as error:
        raise TemporaryDeliveryError(repr(error)) from error


def _send_email(notification: Notification) -> None:
    message = render_message(notification)
    try:
        send_email(recipient=notification.member.email, subject=message.title, body=message.body)
    except MAIL_ERRORS as error:
        # The text of an SMTP error can contain the recipient, which must stay out of the log.
        raise TemporaryDeliveryError(type(error).__name__) from error


def _send_push(notification: Notification, device_id: UUID) -> None:
    device = list_reachable_devices().filter(id=device_id, grant__user__member=notification.member_id).first()
    if device is None:
        # The member has signed out, or another member has registered the token.
        return
    sender = get_apns_sender() if device.platform == DevicePlatform.IOS else get_fcm_sender()
    try:
        sender.send_message(device.token, build_push_message(notification))
    except ExpiredDeviceTokenError:
        device.delete()
