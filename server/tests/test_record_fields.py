"""Installed apps and other clients read these fields, so none may be renamed or removed."""

import pytest

CORE_FIELD_NAMES = {
    "company": "id name currency timeZone minBillableAreaM2 createdAt",
    "members": "id companyId userId name email role active",
    "warehouses": "id companyId name archived updatedAt",
    "products": (
        "id companyId sku barcode name category glassType thicknessMm widthMm heightMm unit"
        " purchasePrice purchasePriceUnit salePrice salePriceUnit lowStock archived updatedAt"
    ),
    "stockLevels": "productId warehouseId qty avgCost stockValue",
    "movements": (
        "id companyId productId warehouseId type qty unitCost costAmount sourceType sourceId"
        " memberId clientId date createdAt"
    ),
    "contacts": (
        "id companyId kind name person phone address note openingBalance balance availableCredit"
        " archived updatedAt"
    ),
    "orders": (
        "id companyId kind number contactId warehouseId date status total adjustmentAmount paid"
        " outstandingAmount memberId note"
    ),
    "orderLines": (
        "id orderId productId qty unitPrice amount fulfilledQty priceUnit billedQty widthMm"
        " heightMm pieceCount edgingPricePerM edgingAmount extraAmount note"
    ),
    "financeEntries": (
        "id companyId type contactId orderId amount discountAmount isPrepayment method date note"
        " memberId"
    ),
    "dailyTotals": "date salesAmount purchasesAmount",
}


@pytest.fixture
def snapshot(shop):
    purchase = shop.receive_purchase("50", "120.00")
    shop.create_entry("payment", "1000.00", orderId=purchase["id"])
    return shop.owner.get("/sync")


def test_every_record_has_its_core_fields(snapshot):
    [order] = snapshot["orders"]
    tables = snapshot | {"company": [snapshot["company"]], "orderLines": order["lines"]}

    missing_fields = [
        f"{table_name}.{field_name}"
        for table_name, field_names in CORE_FIELD_NAMES.items()
        for field_name in field_names.split()
        if field_name not in tables[table_name][0]
    ]

    assert missing_fields == []


def test_every_list_has_the_same_records_as_a_snapshot(shop, snapshot):
    table_names = ["members", "warehouses", "products", "contacts", "movements", "orders"]
    paths = {name: f"/{name}" for name in table_names} | {"financeEntries": "/finance-entries"}

    pages = {name: shop.owner.get(path) for name, path in paths.items()}

    assert pages == {name: {"results": snapshot[name], "next": None} for name in paths}
