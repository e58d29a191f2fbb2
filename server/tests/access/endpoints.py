"""The role table: a valid request to every endpoint, and the roles that may send it.

"{name}" in a path or value stands for the id of that record in sample_records.py.
"""

import json
import re
from typing import NamedTuple

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")

OWNER = {"owner"}
SALES = {"owner", "sales"}
PURCHASING = {"owner", "purchaser"}
STOCK = {"owner", "warehouse"}
TRADE = SALES | PURCHASING
ALL_ROLES = TRADE | STOCK


class Endpoint(NamedTuple):
    request: str
    roles: set[str]
    values: dict = {}

    @property
    def operation(self):
        """The method and the path as openapi.yaml spells it."""
        return PLACEHOLDER_PATTERN.sub("{id}", self.request)

    def build_request(self, record_ids):
        """Return (method, path, values), with record_ids in place of the placeholders."""
        text = PLACEHOLDER_PATTERN.sub(
            lambda match: record_ids[match[1]], json.dumps([self.request, self.values])
        )
        request, values = json.loads(text)
        method, path = request.split()
        return method.lower(), path, values


def define_export(export_type, roles, **parameters):
    return Endpoint("POST /exports", roles, {"type": export_type, "parameters": parameters})


LEVEL = {"productId": "{product}", "warehouseId": "{warehouse}"}
PRODUCT = {"name": "Mirror 4 mm", "sku": "MIR-4", "thicknessMm": "4", "unit": "sheet"}
ORDER = {
    "warehouseId": "{warehouse}",
    "lines": [{"productId": "{product}", "qty": "1", "unitPrice": "1.00"}],
}
SALE = ORDER | {"kind": "sale", "contactId": "{customer}"}
PURCHASE = ORDER | {"kind": "purchase", "contactId": "{supplier}"}
SALE_LINES = {"lines": [{"lineId": "{sale_line}", "qty": "1"}]}
PURCHASE_LINES = {"lines": [{"lineId": "{purchase_line}", "qty": "1"}]}
TRANSFER = {
    "fromWarehouseId": "{warehouse}",
    "toWarehouseId": "{unused_warehouse}",
    "lines": [{"productId": "{product}", "qty": "1"}],
}
COUNT = {
    "warehouseId": "{warehouse}",
    "lines": [{"productId": "{unused_product}", "expectedQty": "0", "countedQty": "1"}],
}
CONVERSION = {
    "fromProductId": "{product}",
    "toProductId": "{unused_product}",
    "warehouseId": "{warehouse}",
    "qty": "1",
}
UPLOAD = {"type": "products", "file": "Name\nMirror", "warehouseId": "{warehouse}"}
CASH = {"amount": "1.00", "method": "cash"}
NAME = {"name": "New name"}
DATES = {"startDate": "2027-01-01", "endDate": "2027-01-31"}

PUBLIC_REQUESTS = ["GET /health", "POST /auth/code", "POST /auth/verify"]

ENDPOINTS = [
    Endpoint("POST /auth/memberships", ALL_ROLES),
    Endpoint("POST /auth/revoke-tokens", ALL_ROLES),
    Endpoint("GET /sync", ALL_ROLES),
    Endpoint("POST /companies", ALL_ROLES, NAME | {"warehouseName": "Yard"}),
    Endpoint("PATCH /companies/{company}", OWNER, NAME),
    Endpoint("POST /imports", OWNER, UPLOAD),
    Endpoint("GET /imports/{import}", OWNER),
    Endpoint("PATCH /imports/{import}", OWNER, {"warehouseId": "{unused_warehouse}"}),
    Endpoint("POST /imports/{import}/commit", OWNER),
    define_export("workbook", OWNER),
    define_export("import_template", OWNER, type="products"),
    define_export("sales", SALES, **DATES),
    define_export("receivables_aging", SALES),
    define_export("purchases", PURCHASING, **DATES),
    define_export("stock_value", PURCHASING),
    define_export("gross_profit", OWNER, **DATES),
    define_export("losses", OWNER, **DATES),
    define_export("profit_summary", OWNER, **DATES),
    define_export("order", SALES | STOCK, orderId="{sale}"),
    define_export("order", PURCHASING | STOCK, orderId="{purchase}"),
    define_export("order", SALES, orderId="{draft_sale}"),
    define_export("delivery_note", SALES | STOCK, fulfillmentId="{shipment}"),
    define_export("statement", SALES, contactId="{customer}", **DATES),
    define_export("statement", PURCHASING, contactId="{supplier}", **DATES),
    define_export("labels", ALL_ROLES, lines=[{"productId": "{product}"}]),
    Endpoint("GET /exports/{owner_export}", OWNER),
    Endpoint("GET /exports/{owner_export}/file", OWNER),
    Endpoint("GET /members", OWNER),
    Endpoint("POST /members/invite", OWNER, {"email": "new@example.com", "role": "sales"}),
    Endpoint("PATCH /members/{member}", OWNER, {"role": "purchaser"}),
    Endpoint("GET /warehouses", ALL_ROLES),
    Endpoint("POST /warehouses", OWNER, NAME),
    Endpoint("GET /warehouses/{warehouse}", ALL_ROLES),
    Endpoint("PATCH /warehouses/{warehouse}", OWNER, NAME),
    Endpoint("DELETE /warehouses/{unused_warehouse}", OWNER),
    Endpoint("GET /products", ALL_ROLES),
    Endpoint("POST /products", ALL_ROLES, PRODUCT),
    Endpoint("GET /products/{product}", ALL_ROLES),
    Endpoint("PATCH /products/{product}", OWNER, NAME),
    Endpoint("DELETE /products/{unused_product}", OWNER),
    Endpoint("GET /contacts", ALL_ROLES),
    Endpoint("POST /contacts", SALES, NAME | {"kind": "customer"}),
    Endpoint("POST /contacts", PURCHASING, NAME | {"kind": "supplier"}),
    Endpoint("POST /contacts", OWNER, NAME | {"kind": "customer", "openingBalance": "1.00"}),
    Endpoint("GET /contacts/{customer}", SALES | STOCK),
    Endpoint("GET /contacts/{supplier}", PURCHASING | STOCK),
    Endpoint("GET /contacts/{unused_customer}", SALES),
    Endpoint("PATCH /contacts/{customer}", SALES, NAME),
    Endpoint("PATCH /contacts/{supplier}", PURCHASING, NAME),
    Endpoint("PATCH /contacts/{unused_customer}", OWNER, {"openingBalance": "1.00"}),
    Endpoint("DELETE /contacts/{unused_customer}", SALES),
    Endpoint("GET /contacts/{customer}/last-prices", SALES),
    Endpoint("GET /contacts/{supplier}/last-prices", PURCHASING),
    Endpoint("GET /contacts/{customer}/statement", SALES, DATES),
    Endpoint("GET /contacts/{supplier}/statement", PURCHASING, DATES),
    Endpoint("GET /movements", ALL_ROLES),
    Endpoint("POST /movements", STOCK, LEVEL | {"type": "out", "qty": "1"}),
    Endpoint("POST /movements/{scan}/reverse", STOCK),
    Endpoint("POST /transfers", STOCK, TRANSFER),
    Endpoint("POST /stock-counts", STOCK, COUNT),
    Endpoint("POST /breakages", STOCK, LEVEL | {"qty": "1", "reason": "handling"}),
    Endpoint("POST /conversions", STOCK, CONVERSION),
    Endpoint("POST /revaluations", OWNER, LEVEL | {"avgCost": "1.00"}),
    Endpoint("GET /orders", ALL_ROLES),
    Endpoint("POST /orders", SALES, SALE),
    Endpoint("POST /orders", PURCHASING, PURCHASE),
    Endpoint("POST /counter-sales", SALES, SALE | {"receipt": {"method": "cash"}}),
    Endpoint("GET /orders/{sale}", SALES | STOCK),
    Endpoint("GET /orders/{purchase}", PURCHASING | STOCK),
    Endpoint("GET /orders/{draft_sale}", SALES),
    Endpoint("PATCH /orders/{draft_sale}", SALES, {"note": "Call first"}),
    Endpoint("DELETE /orders/{draft_sale}", SALES),
    Endpoint("POST /orders/{draft_sale}/confirm", SALES),
    Endpoint(
        "POST /orders/{draft_sale}/counter-sale", SALES, SALE | {"receipt": {"method": "cash"}}
    ),
    Endpoint("POST /orders/{draft_sale}/cancel", SALES),
    Endpoint("POST /orders/{sale}/close", SALES),
    Endpoint("POST /orders/{purchase}/close", PURCHASING),
    Endpoint("POST /orders/{sale}/fulfillments", SALES | STOCK, SALE_LINES),
    Endpoint("POST /orders/{purchase}/fulfillments", PURCHASING | STOCK, PURCHASE_LINES),
    Endpoint("POST /fulfillments/{shipment}/reverse", SALES | STOCK),
    Endpoint("POST /orders/{sale}/returns", SALES, SALE_LINES),
    Endpoint("POST /orders/{purchase}/returns", PURCHASING, PURCHASE_LINES),
    Endpoint("POST /orders/{sale}/price-adjustments", OWNER, {"amount": "1.00", "note": "Agreed"}),
    Endpoint("POST /orders/{sale}/allocations", SALES, {"amount": "1.00"}),
    Endpoint("GET /finance-entries", TRADE),
    Endpoint("GET /finance-entries/totals", TRADE),
    Endpoint("POST /finance-entries", SALES, CASH | {"type": "receipt", "orderId": "{sale}"}),
    Endpoint(
        "POST /finance-entries", PURCHASING, CASH | {"type": "payment", "orderId": "{purchase}"}
    ),
    Endpoint("POST /finance-entries", SALES, CASH | {"type": "refund", "contactId": "{customer}"}),
    Endpoint("POST /finance-entries", OWNER, CASH | {"type": "income"}),
    Endpoint("POST /finance-entries", OWNER, CASH | {"type": "expense"}),
    Endpoint("POST /finance-entries/{prepayment}/void", OWNER),
    Endpoint("GET /reports/sales", SALES, DATES),
    Endpoint("GET /reports/receivables-aging", SALES),
    Endpoint("GET /reports/purchases", PURCHASING, DATES),
    Endpoint("GET /reports/stock-value", PURCHASING),
    Endpoint("GET /reports/gross-profit", OWNER, DATES),
    Endpoint("GET /reports/losses", OWNER, DATES),
    Endpoint("GET /reports/profit-summary", OWNER, DATES),
]
