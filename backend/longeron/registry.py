"""Connects the feature modules to the application."""

from apiflask import APIFlask

from longeron.modules.account.routes import blueprint as account_blueprint
from longeron.modules.auth.routes import blueprint as auth_blueprint
from longeron.modules.auth.sockets import register_socket_authentication
from longeron.modules.content.commands import content_commands
from longeron.modules.content.routes import blueprint as content_blueprint
from longeron.modules.health.routes import blueprint as health_blueprint
from longeron.modules.quotas.routes import blueprint as quotas_blueprint

BLUEPRINTS = (
    account_blueprint,
    auth_blueprint,
    content_blueprint,
    health_blueprint,
    quotas_blueprint,
)


def register_modules(app: APIFlask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(content_commands)
    register_socket_authentication()
