from posy.accounts.tests.factories import UserFactory


def buy_product(client, product_id):
    receipt = client.post("/dev/store/purchases", {"productId": product_id}).json()["receipt"]
    return client.post("/subscription/receipts", {"receipt": receipt}).json()


def test_first_annual_purchase_is_a_trial(api_client):
    subscription = buy_product(api_client(UserFactory()), "premium.annual")

    assert (subscription["period"], subscription["isTrial"]) == ("annual", True)


def test_second_annual_purchase_is_paid(api_client):
    client = api_client(UserFactory())
    buy_product(client, "premium.annual")

    assert buy_product(client, "premium.annual")["isTrial"] is False
