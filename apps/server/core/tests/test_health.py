def test_health_reports_both_services(client, db):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": "ok", "redis": "ok"})
