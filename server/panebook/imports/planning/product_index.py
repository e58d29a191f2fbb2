"""Matches rows to products, and keeps their SKUs and barcodes unique without a query per row."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Mapping, Sequence
from itertools import count
from typing import Any

from django.db.models import Q, QuerySet
from django.utils.translation import gettext as _

from panebook.companies.models import Member
from panebook.companies.selectors import get_company_records
from panebook.imports.errors import CellError
from panebook.imports.planning.plan import UniqueValues, get_required_value
from panebook.imports.reading.rows import Row
from panebook.imports.reading.text import fold_text
from panebook.products.codes import normalize_barcode, normalize_sku
from panebook.products.errors import DuplicateBarcodeError
from panebook.products.models import Product


def get_candidate_products(member: Member, rows: Sequence[Row]) -> QuerySet[Product]:
    """Return at least the products that rows can update or conflict with."""
    products = get_company_records(Product, member)
    sku_keys = [normalize_sku(row.values["sku"]) for row in rows if "sku" in row.values]
    # Filtering by the codes of a long file takes longer than loading a short catalog.
    if not sku_keys or len(rows) > products.count():
        return products
    barcode_keys = [
        normalize_barcode(row.values["barcode"]) for row in rows if "barcode" in row.values
    ]
    return products.filter(Q(sku_key__in=sku_keys) | Q(barcode_key__in=barcode_keys))


class ProductIndex:
    def __init__(self, products: Iterable[Product]) -> None:
        self._unique_values = UniqueValues()
        self._sku_numbers = count(1)
        self._products_by_sku = {product.sku_key: product for product in products}
        self._products_by_barcode: dict[str | None, Product] = {}
        self._products_by_description: dict[Hashable, list[Product]] = defaultdict(list)
        for product in self._products_by_sku.values():
            self._products_by_barcode[product.barcode_key] = product
            name, thickness_mm, size = _describe_product(vars(product))
            for key in {(name, mm, sides) for mm in (thickness_mm, None) for sides in (size, None)}:
                self._products_by_description[key].append(product)

    def find_by_sku(self, row: Row) -> Product | None:
        sku_key = normalize_sku(get_required_value(row, "sku"))
        self._unique_values.add_value(row, "sku", sku_key)
        return self._products_by_sku.get(sku_key)

    def find_by_description(self, row: Row) -> Product | None:
        """Return the product with the name of row, and the thickness and size that row states."""
        description = _describe_product(row.values)
        products = self._products_by_description[description]
        if len(products) > 1:
            products = [item for item in products if _describe_product(vars(item)) == description]
            if len(products) != 1:
                message = _("Several of your products match this row. Add a SKU column.")
                raise CellError(message, "name")
        self._unique_values.add_value(row, "name", products[0].id if products else description)
        return products[0] if products else None

    def generate_sku(self) -> str:
        skus = (f"P{number:04}" for number in self._sku_numbers)
        return next(sku for sku in skus if normalize_sku(sku) not in self._products_by_sku)

    def check_barcode(self, row: Row, product: Product | None) -> None:
        """Raises an error if an earlier row, or a product other than product, has the barcode."""
        if "barcode" not in row.values:
            return
        barcode_key = normalize_barcode(row.values["barcode"])
        self._unique_values.add_value(row, "barcode", barcode_key)
        other_product = self._products_by_barcode.get(barcode_key)
        if other_product and other_product is not product:
            raise DuplicateBarcodeError(name=other_product.name)


def _describe_product(values: Mapping[str, Any]) -> tuple[str, Hashable, Hashable]:
    """Return the name, thickness and size in values, with None for one that is missing."""
    size = (values.get("width_mm"), values.get("height_mm"))
    thickness_mm = values.get("thickness_mm") or None
    return fold_text(values["name"]), thickness_mm, size if any(size) else None
