"""Development entry point: `python -m dev` prepares the database and serves the API."""

import logging

import click

from dev.app import create_app, load_development_settings
from dev.database import drop_database, prepare_database
from dev.seed.accounts import seed_demo_accounts
from longeron.core.broadcasts import start_broadcast_relay
from longeron.core.clock import get_current_time
from longeron.core.realtime import socketio
from longeron.core.request_logging import configure_logging
from longeron.modules.insights.publishing import publish_insights


@click.command()
@click.option("--host", default="0.0.0.0", help="The default accepts phones on the same network.")
@click.option("--port", default=8000)
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--seed/--no-seed", default=True, help="Create the demo accounts.")
def serve_api(host: str, port: int, reset: bool, seed: bool) -> None:
    configure_logging()
    # The application logs each request itself.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    if reset:
        drop_database(load_development_settings().sqlalchemy_url)
    app = create_app()
    prepare_database(app)
    with app.app_context():
        # The end-to-end server runs without a worker.
        publish_insights(model=None)
        if seed:
            seed_demo_accounts(get_current_time())
    start_broadcast_relay(app)
    click.echo(f"API listening on http://{host}:{port}")
    socketio.run(app, host=host, port=port, debug=False, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    serve_api()
