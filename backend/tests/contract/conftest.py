import pytest

from dev.scenarios.assistant import read_insights
from dev.scenarios.practice import take_diagnostic
from dev.scenarios.registry import SCENARIOS, create_premium_client, create_scenario_dependencies
from longeron.core.rate_limits import limiter
from longeron.modules.insights.publishing import publish_insights


@pytest.fixture
def scenario_app(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "dependencies", create_scenario_dependencies())
    monkeypatch.setattr(limiter, "enabled", False)
    return app


@pytest.fixture
def run_scenario(scenario_app):
    """Run a scenario as a premium user with a diagnostic, each request through `interceptor`."""

    def run(scenario, interceptor):
        if scenario is read_insights:
            with scenario_app.app_context():
                publish_insights(model=None)
        client = create_premium_client(scenario_app)
        take_diagnostic(client)
        client.interceptor = interceptor
        scenario(client)

    return run


@pytest.fixture(params=SCENARIOS)
def scenario(request):
    return request.param
