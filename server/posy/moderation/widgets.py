from django import forms


class CodeInput(forms.TextInput):
    """A six-digit one-time code."""

    def __init__(self) -> None:
        super().__init__({"autocomplete": "one-time-code", "inputmode": "numeric", "maxlength": 6})
