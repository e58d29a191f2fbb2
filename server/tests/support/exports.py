from pypdfium2 import PdfDocument


def download_export(client, export_type, /, language="en", **parameters):
    """Run an export, whose job is eager in tests, and return the response that holds its file."""
    export = client.post("/exports", type=export_type, parameters=parameters, language=language)
    assert export["status"] == "ready", export["errorMessage"]
    return client.send("get", f"/exports/{export['id']}/file")


def download_pdf(client, export_type, /, **parameters):
    return PdfDocument(download_export(client, export_type, **parameters).content)


def extract_page_texts(pdf):
    """Return the text of each page, with single spaces between its words and lines."""
    return [" ".join(page.get_textpage().get_text_range().split()) for page in pdf]


def download_pdf_text(client, export_type, /, **parameters):
    return " ".join(extract_page_texts(download_pdf(client, export_type, **parameters)))
