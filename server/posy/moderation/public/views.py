"""Web pages for anyone, with or without the app."""

from django import forms
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters
from django.views.decorators.http import require_safe
from rest_framework.request import Request

from posy.accounts.models import EmailCodePurpose
from posy.accounts.services import request_email_code
from posy.common.errors import ApiError
from posy.common.rate_limits import get_client_address
from posy.moderation.headers import add_content_security_policy
from posy.moderation.services.account_data import delete_account_by_email
from posy.moderation.widgets import CodeInput

ERROR_TEXTS = {
    "invalid_code": "Code invalid or expired",
    "rate_limited": "You've asked for too many codes. Please try again in an hour.",
    "email_unavailable": "We couldn't send the email. Please try again in a moment.",
}


class EmailForm(forms.Form):
    email = forms.EmailField(
        max_length=254, widget=forms.EmailInput(attrs={"autocomplete": "email"})
    )


class CodeForm(forms.Form):
    email = forms.EmailField(max_length=254, widget=forms.HiddenInput)
    code = forms.CharField(label="6-digit code", widget=CodeInput)


@add_content_security_policy
@require_safe
def show_policy(request: HttpRequest, name: str) -> HttpResponse:
    return render(request, f"public/{name}.html")


@add_content_security_policy
@never_cache
def request_deletion_code(request: HttpRequest) -> HttpResponse:
    form = EmailForm(request.POST or None)
    if form.is_valid():
        try:
            request_email_code(
                email=form.cleaned_data["email"],
                language="en",
                client_address=get_client_address(Request(request)),
                purpose=EmailCodePurpose.DELETE_ACCOUNT,
            )
        except ApiError as error:
            form.add_error(None, ERROR_TEXTS[error.code])
        else:
            code_form = CodeForm(initial=form.cleaned_data)
            return render(request, "public/deletion_code.html", {"form": code_form})
    return render(request, "public/deletion_email.html", {"form": form})


@add_content_security_policy
@never_cache
@sensitive_post_parameters("code")
def confirm_deletion(request: HttpRequest) -> HttpResponse:
    form = CodeForm(request.POST)
    if "email" in form.errors:
        return render(request, "public/deletion_email.html", {"form": EmailForm()})
    if form.is_valid():
        try:
            was_deleted = delete_account_by_email(**form.cleaned_data)
        except ApiError as error:
            form.add_error("code", ERROR_TEXTS[error.code])
        else:
            return render(request, "public/deletion_result.html", {"was_deleted": was_deleted})
    return render(request, "public/deletion_code.html", {"form": form})
