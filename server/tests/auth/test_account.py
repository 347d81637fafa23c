async def test_returns_the_signed_in_user(client, basic_account):
    response = await client.get("/me", headers=basic_account.headers)

    assert response.json()["id"] == str(basic_account.user.id)
