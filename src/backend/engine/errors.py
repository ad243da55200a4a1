"""The engine's one exception type."""


class EngineError(Exception):
    """A failure with a stable `code`, which the API returns and the app maps to its own text."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message

    def __str__(self) -> str:
        return f"{self.code}: {self.message}"
