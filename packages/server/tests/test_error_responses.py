def test_unknown_path_returns_the_error_body(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json()["code"] == "not_found"


def test_validation_error_names_the_field(client):
    response = client.post("/auth/codes", json={"email": "not an address"})

    assert response.status_code == 422
    assert response.json()["details"][0]["location"] == "body.email"
