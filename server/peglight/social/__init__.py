"""Artists, saves, follows and blocks."""
