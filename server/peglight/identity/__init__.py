"""Verification of the sign-in providers' ID tokens."""
