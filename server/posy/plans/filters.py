import django_filters

from posy.plans.models import Plan, PlanCategory


class PlanFilter(django_filters.FilterSet):
    category = django_filters.MultipleChoiceFilter(choices=PlanCategory.choices, distinct=False)
    starts_after = django_filters.IsoDateTimeFilter(field_name="starts_at", lookup_expr="gte")
    starts_before = django_filters.IsoDateTimeFilter(field_name="starts_at", lookup_expr="lt")

    class Meta:
        model = Plan
        fields = ("category", "starts_after", "starts_before")
