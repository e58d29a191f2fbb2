from tests.support.imports import PRODUCTS_CSV, review_file


def create_sample_records(shop):
    """Return the ids of the records that the role table refers to, by name."""
    purchase = shop.fulfill_order(shop.create_order("purchase", "20"), "10")
    sale = shop.fulfill_order(shop.create_order("sale", "4"), "2")
    records = {
        "company": shop.company,
        "import": review_file(shop, PRODUCTS_CSV),
        "owner_export": shop.owner.post("/exports", type="stock_value"),
        "member": shop.add_member("sales").member,
        "warehouse": shop.warehouse,
        "unused_warehouse": shop.create_warehouse(),
        "product": shop.product,
        "unused_product": shop.create_product(unit="m2"),
        "customer": shop.customer,
        "unused_customer": shop.owner.post("/contacts", kind="customer", name="Walk-in"),
        "supplier": shop.supplier,
        "scan": shop.scan_in("1"),
        "purchase": purchase,
        "purchase_line": purchase["lines"][0],
        "sale": sale,
        "sale_line": sale["lines"][0],
        "shipment": sale["events"][-1],
        "draft_sale": shop.create_order("sale", status="draft"),
        "prepayment": shop.record_prepayment("10.00"),
    }
    return {name: record["id"] for name, record in records.items()}
