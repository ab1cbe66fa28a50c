"""The moderators' web screen."""
