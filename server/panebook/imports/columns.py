"""The columns that each type of import recognizes."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TYPE_CHECKING

from django.utils.translation import gettext_lazy as _

from panebook.exports.workbook.headers import CONTACT_HEADERS, PRODUCT_HEADERS
from panebook.imports.models import ImportType
from panebook.imports.reading import number_cells as numbers
from panebook.imports.reading import text_cells as texts
from panebook.imports.reading.cells import CellParser

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

LABELS = {
    **PRODUCT_HEADERS,
    **CONTACT_HEADERS,
    "size": _("Sheet size (mm)"),
    "opening_qty": _("Opening quantity"),
    "opening_cost": _("Opening cost"),
    "mobile": _("Mobile"),
}


@dataclass(frozen=True)
class Column:
    key: str
    parse_cell: CellParser
    # Comma-separated. A header also matches the key, and the label in any language.
    synonyms: str = ""

    @property
    def label(self) -> "StrOrPromise":
        return LABELS[self.key]

    @property
    def is_numeric(self) -> bool:
        return self.parse_cell in numbers.NUMBER_PARSERS


PRODUCT_COLUMNS = [
    Column(
        "name",
        texts.parse_text,
        "product, product name, item name, 品名, 商品, 商品名, 商品名称, 产品, 产品名称, 货品名称,"
        " 物料名称, 存货名称, 玻璃名称",
    ),
    Column(
        "sku",
        texts.parse_identifier,
        "code, product code, item code, item no, item number, 编码, 编号, 商品货号, 商品编码,"
        " 商品编号, 产品编码, 产品编号, 货品编码, 货品编号, 物料编码, 存货编码",
    ),
    Column("barcode", texts.parse_identifier, "ean, upc, gtin, 条形码, 商品条码, 产品条码"),
    Column("category", texts.parse_text, "group, 类别, 品类, 商品分类, 商品类别, 产品分类"),
    Column("glass_type", texts.parse_glass_type, "type, 类型, 品种, 种类, 玻璃种类, 玻璃品种"),
    Column("thickness_mm", numbers.parse_thickness, "厚, 玻璃厚度"),
    Column("size", numbers.parse_size, "dimensions, 尺寸, 规格尺寸, 规格型号"),
    Column("width_mm", numbers.parse_length, "宽, 宽度"),
    Column("height_mm", numbers.parse_length, "length, 高, 高度, 长, 长度"),
    Column(
        "unit",
        texts.parse_unit,
        "uom, unit of measure, stock unit, stock is counted in, 库存单位, 计量单位, 基本单位",
    ),
    Column(
        "purchase_price",
        numbers.parse_price,
        "buy price, buying price, 进价, 进货价, 进货单价, 采购单价, 采购价格",
    ),
    Column("purchase_price_unit", texts.parse_unit),
    Column(
        "sale_price",
        numbers.parse_price,
        "sales price, sell price, selling price, retail price, 售价, 卖价, 零售价, 销售单价,"
        " 销售价格",
    ),
    Column("sale_price_unit", texts.parse_unit),
    Column(
        "low_stock",
        numbers.parse_qty,
        "min stock, minimum stock, reorder level, 最低库存, 安全库存, 库存下限, 预警库存, 预警数量",
    ),
    Column(
        "opening_qty",
        numbers.parse_qty,
        "qty, quantity, stock, in stock, on hand, opening stock, 数量, 库存, 库存量, 库存数量,"
        " 期初库存, 当前库存, 现有库存, 结存数量",
    ),
    Column("total_qty", numbers.parse_qty),
    Column(
        "opening_cost",
        numbers.parse_price,
        "cost, unit cost, cost price, average cost, avg cost, 成本, 成本价, 成本单价, 单位成本,"
        " 平均成本, 期初单价, 期初成本价",
    ),
    Column("stock_value", numbers.parse_amount, "opening value, 期初金额, 成本金额"),
    Column("archived", texts.parse_boolean),
]


def _build_contact_columns(name_synonyms: str, balance_synonyms: str) -> list[Column]:
    return [
        Column(
            "name",
            texts.parse_text,
            f"{name_synonyms}, company, company name, 公司, 公司名称, 单位名称, 往来单位, 姓名",
        ),
        Column("person", texts.parse_text, "contact, contact name, 联系人姓名"),
        Column(
            "phone",
            texts.parse_identifier,
            "tel, telephone, phone number, 联系电话, 电话号码, 联系方式",
        ),
        Column("mobile", texts.parse_identifier, "mobile phone, mobile number, 手机号, 手机号码"),
        Column("address", texts.parse_text, "联系地址, 详细地址, 公司地址, 送货地址, 收货地址"),
        Column("note", texts.parse_note, "notes, remark, remarks, comment, comments, 说明"),
        Column("shows_prices_on_delivery_note", texts.parse_boolean),
        Column(
            "opening_balance",
            numbers.parse_amount,
            f"{balance_synonyms}, balance, outstanding, 期初, 期初余额, 余额, 欠款, 欠款金额",
        ),
        Column("archived", texts.parse_boolean),
    ]


COLUMNS_BY_TYPE: dict[str, Sequence[Column]] = {
    ImportType.PRODUCTS: PRODUCT_COLUMNS,
    ImportType.CUSTOMERS: _build_contact_columns(
        "customer, customer name, client, 客户, 客户名, 客户名称, 客户姓名",
        "receivable, 应收, 应收款, 应收账款, 应收余额, 期初应收, 期初应收款",
    ),
    ImportType.SUPPLIERS: _build_contact_columns(
        "supplier, supplier name, vendor, vendor name, 供应商, 供应商名称, 供货商, 厂家",
        "payable, 应付, 应付款, 应付账款, 应付余额, 期初应付, 期初应付款",
    ),
}
