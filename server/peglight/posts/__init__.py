"""Published patterns and finished pieces."""
