from dev.scenarios.registry import SCENARIOS


def test_scenarios_cover_every_documented_route(app, run_scenario):
    requested_routes = set()

    def record_route(client, request):
        requested_routes.add(request.route)
        return client.open_request(request)

    for scenario in SCENARIOS:
        run_scenario(scenario, record_route)

    assert requested_routes == {
        f"{method.upper()} {path}"
        for path, operations in app.spec["paths"].items()
        for method in operations
    }
