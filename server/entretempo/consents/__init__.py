"""Versioned consent texts and their acceptance."""
