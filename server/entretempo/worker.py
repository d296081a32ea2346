"""The entry point for the Celery worker and its scheduler."""

from celery import Celery

from entretempo import create_app

celery: Celery = create_app().extensions["celery"]
