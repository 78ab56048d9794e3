from uuid import UUID

from django.db.models import QuerySet

from setka.billing.models import OrderStatus
from setka.passes.errors import PassNotFoundError, ProductNotFoundError
from setka.passes.models import Pass, PassProduct


def list_member_passes(member_id: UUID) -> QuerySet[Pass]:
    """Return the passes that are paid for or awaiting payment."""
    return (
        Pass.objects.filter(member_id=member_id)
        .exclude(order__status__in=[OrderStatus.CREATED, OrderStatus.FAILED])
        .order_by("-valid_until", "id")
    )


def get_member_pass(*, member_id: UUID, pass_id: UUID) -> Pass:
    try:
        return Pass.objects.get(id=pass_id, member_id=member_id)
    except Pass.DoesNotExist as error:
        raise PassNotFoundError from error


def get_product_on_sale(product_id: UUID) -> PassProduct:
    try:
        return PassProduct.objects.get(id=product_id, is_on_sale=True)
    except PassProduct.DoesNotExist as error:
        raise ProductNotFoundError from error
