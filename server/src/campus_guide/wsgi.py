"""Production entry of the API: `gunicorn campus_guide.wsgi:app`."""

from campus_guide.production import create_production_app

app = create_production_app()
