from posy.common.errors import ApiError


class AlreadyDecidedError(ApiError):
    """The item left its queue after the moderator opened it."""

    def __init__(self, detail: str) -> None:
        super().__init__("already_decided", detail, status=409)
