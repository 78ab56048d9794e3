from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView

from setka.accounts.base_views import MemberView
from setka.billing.models import Transaction
from setka.billing.selectors import list_transactions
from setka.billing.serializers import TransactionFilterSerializer, TransactionSerializer
from setka.core.pagination import NewestFirstPagination
from setka.core.requests import validate_query


class TransactionPagination(NewestFirstPagination):
    ordering = ("-occurred_at", "-id")


@extend_schema(parameters=[TransactionFilterSerializer])
class TransactionListView(MemberView, ListAPIView[Transaction]):
    serializer_class = TransactionSerializer
    pagination_class = TransactionPagination

    def get_queryset(self) -> QuerySet[Transaction]:
        return list_transactions(member_id=self.member.id, **validate_query(TransactionFilterSerializer, self.request))
