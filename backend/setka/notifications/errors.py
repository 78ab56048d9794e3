from datetime import timedelta


class DeliveryError(Exception):
    """The channel did not accept the message."""


class TemporaryDeliveryError(DeliveryError):
    """A later attempt may succeed. `retry_after` is the minimum delay that the service requested."""

    def __init__(self, reason: str, *, retry_after: timedelta = timedelta()) -> None:
        super().__init__(reason)
        self.retry_after = retry_after


class PermanentDeliveryError(DeliveryError):
    """The service would refuse the same message again."""


class ExpiredDeviceTokenError(DeliveryError):
    """The push service no longer accepts the device token."""
