"""The entry point for gunicorn."""

from entretempo import create_app

app = create_app()
