from datetime import timedelta
from typing import Any
from uuid import UUID

import django_filters
from django import forms
from django.contrib.auth import authenticate
from django.contrib.postgres.forms import SimpleArrayField
from django.utils.translation import get_language_info
from django_otp import devices_for_user, verify_token
from django_otp.models import Device

from posy.accounts.catalog import LANGUAGES
from posy.accounts.models import Moderator, RejectionReason
from posy.billing.models import Promotion
from posy.common.blocked_terms import normalize_term
from posy.moderation.models import AuditAction, AuditEntry, Reason, SanctionKind
from posy.moderation.services.decisions import BIO_CONTENT_ID, Decision
from posy.moderation.widgets import CodeInput

SUSPENSION_DURATIONS = [(1, "1 day"), (3, "3 days"), (7, "7 days"), (30, "30 days")]
NOTE_LENGTH = 500


class SignInForm(forms.Form):
    email = forms.EmailField(
        widget=forms.EmailInput(attrs={"autocomplete": "username", "autofocus": True})
    )
    password = forms.CharField(
        strip=False, widget=forms.PasswordInput(attrs={"autocomplete": "current-password"})
    )
    code = forms.CharField(label="Authenticator code", widget=CodeInput)

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()

    def verify_credentials(self) -> Device | None:
        """Return the moderator's authenticator if both the password and the code are right."""
        moderator = authenticate(
            username=self.cleaned_data["email"], password=self.cleaned_data["password"]
        )
        device = next(iter(devices_for_user(moderator)), None) if moderator else None
        if device is None:
            return None
        verified: Device | None = verify_token(
            moderator, device.persistent_id, self.cleaned_data["code"]
        )
        return verified


class ApprovalForm(forms.Form):
    photo_ids = SimpleArrayField(forms.UUIDField(), required=False)


class RejectionForm(forms.Form):
    reason = forms.TypedChoiceField(choices=RejectionReason.choices, coerce=RejectionReason)


class ContentIdsField(forms.MultipleChoiceField):
    """Accepts any well-formed id. The service checks that the content is the member's."""

    def valid_value(self, value: str) -> bool:
        try:
            return value == BIO_CONTENT_ID or bool(UUID(value))
        except ValueError:
            return False


class DecisionForm(forms.Form):
    action = forms.ChoiceField(
        choices=[("dismiss", "Dismiss"), ("remove", "Remove content"), *SanctionKind.choices]
    )
    content_ids = ContentIdsField(required=False)
    reason = forms.ChoiceField(choices=Reason.choices, required=False)
    duration_days = forms.TypedChoiceField(
        choices=SUSPENSION_DURATIONS, coerce=int, required=False, empty_value=None
    )
    # A browser counts a line break as one character and submits it as two.
    note = forms.CharField(max_length=2 * NOTE_LENGTH, required=False)

    def clean(self) -> dict[str, Any]:
        data = self.cleaned_data
        action = data.get("action")
        if action == "remove" and not data.get("content_ids"):
            raise forms.ValidationError("Choose the content to remove.")
        if action in SanctionKind.values and not data.get("reason"):
            raise forms.ValidationError("Choose a reason.")
        if action == SanctionKind.SUSPENSION and not data.get("duration_days"):
            raise forms.ValidationError("Choose how long the suspension lasts.")
        return data

    def build_decision(self) -> Decision:
        data = self.cleaned_data
        is_sanction = data["action"] in SanctionKind.values
        return Decision(
            content_ids=data["content_ids"],
            sanction_kind=SanctionKind(data["action"]) if is_sanction else None,
            reason=data["reason"],
            note=data["note"],
            suspension_duration=timedelta(days=data["duration_days"] or 0),
        )


class ReportDecisionForm(DecisionForm):
    report_ids = SimpleArrayField(forms.UUIDField())


class MemberSearchForm(forms.Form):
    query = forms.CharField(
        label="First name, email or member id",
        required=False,
        widget=forms.SearchInput(attrs={"autofocus": True}),
    )


class BlockedTermForm(forms.Form):
    term = forms.CharField(label="Word or phrase", max_length=100)

    def clean_term(self) -> str:
        term = normalize_term(self.cleaned_data["term"])
        # Normalization can empty a term, or lengthen it.
        self.fields["term"].clean(term)
        return term


class PromotionForm(forms.ModelForm):
    url = forms.URLField(
        label="Link",
        assume_scheme="https",
        error_messages={"invalid": "Enter a link that starts with https://"},
    )
    language = forms.ChoiceField(
        choices=[
            ("", "Every language"),
            *((code, get_language_info(code)["name"]) for code in LANGUAGES),
        ],
        required=False,
    )

    class Meta:
        model = Promotion
        fields = ["title", "body", "action_label", "url", "art", "language", "ends_at", "is_active"]
        labels = {
            "body": "Text",
            "action_label": "Button label",
            "art": "Illustration",
            "ends_at": "Ends (UTC)",
            "is_active": "Show to free members",
        }
        help_texts = {"ends_at": "Leave empty to keep it running."}
        widgets = {
            "body": forms.Textarea(attrs={"rows": 2}),
            "ends_at": forms.DateTimeInput(
                format="%Y-%m-%dT%H:%M", attrs={"type": "datetime-local"}
            ),
        }


class AuditEntryFilter(django_filters.FilterSet):
    action = django_filters.ChoiceFilter(choices=AuditAction.choices, empty_label="Any action")
    moderator = django_filters.ModelChoiceFilter(
        queryset=Moderator.objects.order_by("name"), empty_label="Any moderator"
    )

    class Meta:
        model = AuditEntry
        fields = ["action", "moderator"]
