from setka.core.errors import ApplicationError


class IdempotencyConflictError(ApplicationError):
    code = "idempotency_conflict"
    message = "Idempotency-Key belongs to a request with another orderId or amount."


class NotRefundableError(ApplicationError):
    code = "not_refundable"
    message = "The payment is not paid, or its refunds would exceed its amount."
