"""Sends each endpoint its valid request with each input of openapi.yaml replaced in turn."""
