"""The release application plus CORS, which only the browser preview needs."""

from flask_cors import CORS

from entretempo.wsgi import app

CORS(
    app,
    origins=[r"^http://(localhost|127\.0\.0\.1):\d+$"],
    expose_headers=["Content-Disposition", "Date", "Retry-After"],
)
