"""Each export type's parameters, roles and file builder."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from panebook.api.core.json import JsonObject
from panebook.api.core.serializers import CamelCaseSerializer, validate_input
from panebook.api.exports import documents
from panebook.api.imports.serializers import ImportTypeSerializer
from panebook.api.reports.types import REPORT_TYPES
from panebook.companies.models import Member
from panebook.companies.roles import TRADE_PERMISSIONS, Permission
from panebook.exports.documents.delivery_note import build_delivery_note_pdf
from panebook.exports.documents.labels import build_labels_pdf
from panebook.exports.documents.order import build_order_pdf
from panebook.exports.documents.statement import build_statement_pdf
from panebook.exports.files import ExportFile
from panebook.exports.report_csv import build_report_csv
from panebook.exports.workbook.company import build_company_workbook
from panebook.imports.template import build_template


@dataclass(frozen=True)
class ExportType:
    # Takes the member and, as keywords, the result of load_arguments.
    build_file: Callable[..., ExportFile]
    parameters: type[CamelCaseSerializer] | None = None
    # The member needs one of these, if any are given.
    permissions: Sequence[Permission] = ()
    # Takes the member and the values of parameters, and replaces their ids with visible records.
    load_records: Callable[..., JsonObject] | None = None

    def load_arguments(self, member: Member, parameters: JsonObject) -> JsonObject:
        """Raises the refusal of a member who cannot export this type with parameters."""
        if self.permissions:
            member.require_permission(*self.permissions)
        values = validate_input(self.parameters, parameters) if self.parameters else {}
        return self.load_records(member, **values) if self.load_records else values


def _define_report_export(report_name: str) -> ExportType:
    report_type = REPORT_TYPES[report_name]

    def build_file(member: Member, **values: Any) -> ExportFile:
        period = values.get("date_range") or values.get("date") or member.company.get_today()
        return build_report_csv(
            report_name,
            report_type.get_report(member, **values),
            group_by=values.get("group_by"),
            period=str(period),
        )

    return ExportType(build_file, report_type.query, [report_type.permission])


EXPORT_TYPES = {
    "workbook": ExportType(build_company_workbook, permissions=[Permission.MANAGE_COMPANY]),
    "import_template": ExportType(
        build_template, ImportTypeSerializer, [Permission.MANAGE_COMPANY]
    ),
    **{report_name: _define_report_export(report_name) for report_name in REPORT_TYPES},
    "order": ExportType(
        build_order_pdf, documents.OrderParametersSerializer, load_records=documents.load_order
    ),
    "delivery_note": ExportType(
        build_delivery_note_pdf,
        documents.DeliveryNoteParametersSerializer,
        load_records=documents.load_shipment,
    ),
    "statement": ExportType(
        build_statement_pdf,
        documents.StatementParametersSerializer,
        TRADE_PERMISSIONS,
        load_records=documents.load_contact,
    ),
    "labels": ExportType(
        build_labels_pdf,
        documents.LabelParametersSerializer,
        load_records=documents.load_label_products,
    ),
}
