from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from setka.accounts.base_views import MemberView
from setka.core.selectors import get_school
from setka.core.views import PublicView
from setka.passes.models import PassProduct
from setka.passes.selectors import list_member_passes
from setka.passes.serializers import PassProductSerializer, PassSerializer


class PassProductListView(PublicView):
    @extend_schema(responses=PassProductSerializer(many=True))
    def get(self, request: Request) -> Response:
        products = PassProduct.objects.filter(is_on_sale=True).prefetch_related("levels")
        context = {"single_visit_price": get_school().refund_session_price}
        return Response(PassProductSerializer(products, many=True, context=context).data)


class PassListView(MemberView):
    @extend_schema(responses=PassSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(PassSerializer(list_member_passes(self.member.id), many=True).data)
