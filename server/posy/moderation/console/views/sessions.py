import django_otp
from django.contrib import auth
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils.http import url_has_allowed_host_and_scheme
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters
from django.views.decorators.http import require_POST
from rest_framework.request import Request

from posy.common.errors import ApiError
from posy.common.rate_limits import RateLimit, enforce_rate_limit, get_client_address
from posy.moderation.console.forms import SignInForm
from posy.moderation.headers import add_content_security_policy
from posy.moderation.models import AuditAction
from posy.moderation.services.audit import record_audit_entry

SIGN_INS_PER_EMAIL = RateLimit("console_sign_in", "10/15 minutes")
SIGN_INS_PER_CLIENT = RateLimit("console_sign_in_client", "30/hour")


@add_content_security_policy
@never_cache
@sensitive_post_parameters("password", "code")
def sign_in(request: HttpRequest) -> HttpResponse:
    form = SignInForm(request.POST or None)
    if not form.is_valid():
        return render(request, "console/sign_in.html", {"form": form})

    try:
        enforce_rate_limit(SIGN_INS_PER_CLIENT, get_client_address(Request(request)))
        enforce_rate_limit(SIGN_INS_PER_EMAIL, form.cleaned_data["email"])
    except ApiError as error:
        form.add_error(None, "Too many attempts. Please try again later.")
        return render(request, "console/sign_in.html", {"form": form}, status=error.status)

    device = form.verify_credentials()
    if device is None:
        # One text for all three, so that a right password is not confirmed without the code.
        form.add_error(None, "The email, password or code is wrong.")
        return render(request, "console/sign_in.html", {"form": form})

    auth.login(request, device.user)
    django_otp.login(request, device)
    record_audit_entry(moderator=device.user, action=AuditAction.SIGN_IN)
    next_url = request.GET.get("next", "")
    is_local_url = next_url.startswith("/") and url_has_allowed_host_and_scheme(next_url, None)
    return redirect(next_url if is_local_url else "console:overview")


@require_POST
def sign_out(request: HttpRequest) -> HttpResponse:
    auth.logout(request)
    return redirect("console:sign-in")
