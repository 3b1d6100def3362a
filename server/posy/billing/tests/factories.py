import factory

from posy.billing.models import Promotion


class PromotionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Promotion

    title = "Two coffees for one"
    body = "Bring a friend before noon."
    action_label = "See the offer"
    url = "https://example.com/coffee"
