"""Maintenance commands. The release does not need them."""
