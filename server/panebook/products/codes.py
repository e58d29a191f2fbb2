import re


def normalize_sku(sku: str) -> str:
    return sku.lower()


def normalize_barcode(barcode: str) -> str:
    # iOS reports UPC-A as EAN-13 with a leading zero; Android omits the zero.
    return f"0{barcode}" if re.fullmatch(r"[0-9]{12}", barcode) else barcode
