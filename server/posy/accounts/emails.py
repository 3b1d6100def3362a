import json
from pathlib import Path
from typing import Any

from django.core.mail import send_mail
from django.template.loader import render_to_string

TRANSLATIONS: dict[str, dict[str, Any]] = json.loads(
    Path(__file__).with_name("email_translations.json").read_text(encoding="utf-8")
)


def normalize_email(email: str) -> str:
    return email.strip().lower()


def send_code_email(*, email: str, code: str, purpose: str, language: str) -> None:
    text = TRANSLATIONS[language]
    introduction = text["introductions"][purpose]
    direction = "rtl" if language == "ar" else "ltr"
    send_mail(
        subject=text["subject"].format(code=code),
        message="\n\n".join([introduction, code, text["validity"], text["disclaimer"]]),
        from_email=None,
        recipient_list=[email],
        html_message=render_to_string(
            "accounts/code_email.html",
            {
                **text,
                "introduction": introduction,
                "code": code,
                "language": language,
                "direction": direction,
            },
        ),
    )
