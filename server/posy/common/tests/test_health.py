def test_health_reports_both_services(api_client):
    response = api_client().get("/health")

    assert (response.status_code, response.json()) == (200, {"postgresql": True, "redis": True})
