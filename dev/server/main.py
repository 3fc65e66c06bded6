"""Development entry: prepares the database, then runs the API and the worker in one process."""

import logging
import threading

import click
import structlog
from werkzeug.serving import make_server

from campus_guide.campuses.queries import list_campuses
from campus_guide.context import get_config, get_services
from campus_guide.schema_migration import upgrade_database
from campus_guide.weather.refresh import refresh_due_readings
from campus_guide.worker import run_worker
from campus_guide_dev.app import create_dev_app
from campus_guide_dev.database import prepare_database
from campus_guide_dev.demo.loader import load_demo_university, refresh_demo_university
from campus_guide_dev.fakes.logins import ROLE_BY_TEST_EMAIL, TEST_CODE


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=5050, show_default=True)
@click.option("--public-url", help="The address at which the app reaches this server.")
@click.option("--reset", "should_reset", is_flag=True, help="Reload the demo university.")
def serve_development_api(host: str, port: int, public_url: str | None, should_reset: bool) -> None:
    logging.basicConfig(level=logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    public_url = public_url or f"http://localhost:{port}"
    app = create_dev_app(port, public_url)
    with app.app_context():
        prepare_database(get_config().database_url, should_reset=should_reset)
        upgrade_database()
        if not list_campuses():
            click.echo("Loading the demo university")
            load_demo_university()
        refresh_demo_university(public_url)
        refresh_due_readings(get_services().weather_client)

    # make_server has no interactive debugger, which other devices on the network could reach.
    server = make_server(host, port, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    click.echo(f"API and worker running at {public_url}")
    click.echo(f"Test logins (code {TEST_CODE}): {', '.join(ROLE_BY_TEST_EMAIL)}")
    run_worker(app)


if __name__ == "__main__":
    serve_development_api()
