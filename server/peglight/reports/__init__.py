"""Members' reports of posts and artists."""
