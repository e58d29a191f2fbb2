import gzip


def test_gzip_response_decodes_to_the_plain_response(shop):
    response = shop.owner.client.get("/sync", headers={"Accept-Encoding": "gzip, br"})

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == shop.owner.client.get("/sync").content


def test_response_is_plain_without_accept_encoding(shop):
    assert "Content-Encoding" not in shop.owner.client.get("/sync")
