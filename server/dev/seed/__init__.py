"""Sample content for the development database."""
