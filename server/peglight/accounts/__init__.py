"""Members, their sessions and their profiles."""
