"""The application factory, shared by the API, the worker and the command line."""

from importlib.metadata import version

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from campus_guide.config import Config
from campus_guide.database import build_database_settings, db
from campus_guide.features import import_feature_modules
from campus_guide.schema_migration import register_migrations
from campus_guide.services import Services
from campus_guide.web.error_handlers import register_error_handlers
from campus_guide.web.json_provider import StrictJsonProvider
from campus_guide.web.openapi_settings import configure_openapi
from campus_guide.web.request_hooks import register_request_hooks
from campus_guide.web.response_cache import ResponseCache

MAX_BODY_BYTES = 1024 * 1024


def create_app(config: Config, services: Services) -> APIFlask:
    app = APIFlask(
        "campus_guide",
        title="Campus Guide API",
        version=version("campus-guide"),
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config.update(build_database_settings(config), MAX_CONTENT_LENGTH=MAX_BODY_BYTES)
    app.extensions.update(config=config, services=services, response_cache=ResponseCache())
    app.json = StrictJsonProvider(app)
    if config.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count)  # type: ignore[method-assign]

    db.init_app(app)
    register_migrations(app)
    register_error_handlers(app)
    register_request_hooks(app)
    configure_openapi(app)
    import_feature_modules("models")
    import_feature_modules("jobs")
    for views in import_feature_modules("views"):
        app.register_blueprint(views.blueprint)
    return app
