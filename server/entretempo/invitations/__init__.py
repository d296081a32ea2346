"""Invitations, the only way to create a client account."""
