"""Anonymous usage events."""
