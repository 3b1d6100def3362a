import json
from pathlib import Path

from django.core.mail import send_mail
from django.template.loader import render_to_string

TRANSLATIONS: dict[str, dict[str, str]] = json.loads(
    Path(__file__).with_name("email_translations.json").read_text(encoding="utf-8")
)


def normalize_email(email: str) -> str:
    return email.strip().lower()


def send_code_email(*, email: str, code: str, language: str) -> None:
    text = TRANSLATIONS[language]
    direction = "rtl" if language == "ar" else "ltr"
    send_mail(
        subject=text["subject"].format(code=code),
        message="\n\n".join([text["introduction"], code, text["validity"], text["disclaimer"]]),
        from_email=None,
        recipient_list=[email],
        html_message=render_to_string(
            "accounts/code_email.html",
            {**text, "code": code, "language": language, "direction": direction},
        ),
    )
