"""The credit history."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.serializers.credits import LedgerEntrySerializer
from core.services import credits


class LedgerView(ApiView):
    @extend_schema(operation_id="listLedgerEntries", responses=LedgerEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_page(LedgerEntrySerializer, credits.list_ledger_entries(self.user))
