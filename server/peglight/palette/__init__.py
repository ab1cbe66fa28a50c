"""The bead color chart."""
