def download_export(client, export_type, /, language="en", **parameters):
    """Run an export, whose job is eager in tests, and return the response that holds its file."""
    export = client.post("/exports", type=export_type, parameters=parameters, language=language)
    assert export["status"] == "ready", export["errorMessage"]
    return client.send("get", f"/exports/{export['id']}/file")
