from dev.demo.members import DemoMembers
from posy.billing.models import Promotion, PromotionArt


def load_demo_data(members: DemoMembers) -> None:
    Promotion.objects.create(
        title="Two coffees for the price of one",
        body="Bring a new friend to Café Aurora in Graça, any weekday before noon.",
        action_label="See the offer",
        url="https://example.com/cafe-aurora",
        art=PromotionArt.COFFEE,
    )
    Promotion.objects.create(
        title="Sunday fado in the garden",
        body="Live music at Jardim da Estrela, with 20% off for groups of three or more.",
        action_label="Get tickets",
        url="https://example.com/sunday-fado",
        art=PromotionArt.MUSIC,
    )
