"""The Entretempo server."""

from entretempo.app import create_app

__all__ = ["create_app"]
