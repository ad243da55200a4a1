"""Refusals that services raise and the API returns as `{code, message}`."""

from http import HTTPStatus


class ServiceError(Exception):
    """A refused request. `details` become further members of the error body."""

    status = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class PaymentRequiredError(ServiceError):
    status = HTTPStatus.PAYMENT_REQUIRED


class ConflictError(ServiceError):
    status = HTTPStatus.CONFLICT


class TooLargeError(ServiceError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnprocessableError(ServiceError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ServiceError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ServiceError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
