"""Peglight's community server."""
