import io
from pathlib import Path

from openpyxl import Workbook

SAMPLE_DIRECTORY = Path(__file__).parent.parent / "fixtures" / "imports"
PRODUCTS_CSV = (SAMPLE_DIRECTORY / "products.csv").read_text(encoding="utf-8")
CUSTOMERS_CSV = (SAMPLE_DIRECTORY / "customers.csv").read_text(encoding="utf-8")


def review_file(shop, content, import_type="products", **fields):
    """Upload content, text or bytes, and return the review. The job is eager in tests."""
    job = shop.owner.post("/imports", type=import_type, file=content, **fields)
    return shop.owner.get(f"/imports/{job['id']}")


def commit_review(shop, review, **fields):
    return shop.owner.post(f"/imports/{review['id']}/commit", **fields)


def import_file(shop, content, import_type="products", **fields):
    review = review_file(shop, content, import_type, **fields)
    assert review["errors"] == []
    return commit_review(shop, review)


def list_errors(review):
    return [
        (error["rowNumber"], error["columnName"], error["message"]) for error in review["errors"]
    ]


def list_fields(shop, table_name, *field_names):
    """Return field_names of each synced record of table_name, sorted."""
    records = shop.owner.get("/sync")[table_name]
    return sorted(tuple(record[name] for name in field_names) for record in records)


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def encode_workbook(workbook):
    output_file = io.BytesIO()
    workbook.save(output_file)
    return output_file.getvalue()
