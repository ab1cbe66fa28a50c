"""The development entry point and its test logins. The release works without this package."""
