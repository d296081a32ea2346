"""Fictional accounts and journals, dated relative to the day on which they are created."""
