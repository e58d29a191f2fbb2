import pytest
import zxingcpp
from reportlab.lib.units import inch, mm

from tests.support.api_client import ApiError
from tests.support.exports import download_pdf, extract_page_texts

THERMAL_PRINTER_DPI = 203


def download_labels(client, product, label_format="60x40", copy_count=1):
    lines = [{"productId": product["id"], "copyCount": copy_count}]
    return download_pdf(client, "labels", format=label_format, lines=lines)


def decode_codes(page):
    image = page.render(scale=THERMAL_PRINTER_DPI / inch).to_pil()
    return [code.text for code in zxingcpp.read_barcodes(image)]


def test_label_decodes_to_the_barcode(shop):
    product = shop.create_product(barcode="6901234567892")

    assert decode_codes(download_labels(shop.owner, product)[0]) == ["6901234567892"]


@pytest.mark.parametrize("sku", ["CF-6", "007", "白玻-6", "Ä" * 40])
def test_label_without_a_barcode_decodes_to_the_sku(shop, sku):
    assert decode_codes(download_labels(shop.owner, shop.create_product(sku=sku))[0]) == [sku]


def test_label_with_the_longest_name_still_decodes(shop):
    product = shop.create_product(name="玻" * 200, sku="CF-6")

    assert decode_codes(download_labels(shop.owner, product)[0]) == ["CF-6"]


def test_label_has_only_name_thickness_size_and_sku(shop):
    product = shop.create_product(sku="CF-6", salePrice="180.00")

    labels = download_labels(shop.add_member("warehouse"), product)

    assert extract_page_texts(labels) == ["Clear float 6 mm 6 mm 2440 × 1830 CF-6"]


def test_roll_format_has_a_60_by_40_mm_page_per_copy(shop):
    labels = download_labels(shop.owner, shop.product, copy_count=2)

    page_sizes_mm = [[round(length / mm) for length in page.get_size()] for page in labels]
    assert page_sizes_mm == [[60, 40], [60, 40]]


def test_a4_page_holds_21_labels(shop):
    labels = download_labels(shop.owner, shop.product, "a4", copy_count=23)

    assert [len(decode_codes(page)) for page in labels] == [21, 2]


def test_more_than_2000_labels_are_refused(shop):
    with pytest.raises(ApiError, match="400 invalid_input: Print up to 2,000 labels at a time"):
        download_labels(shop.owner, shop.product, copy_count=2001)
