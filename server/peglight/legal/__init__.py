"""The terms, privacy and contact pages."""
