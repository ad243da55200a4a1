import re

from django.core import mail

from rest_framework.test import APIClient

EMAIL = "seller@example.com"


def request_code(email=EMAIL):
    return APIClient().post("/api/v1/auth/code/request", {"email": email})


def receive_code(email=EMAIL):
    request_code(email)
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL):
    return APIClient().post("/api/v1/auth/code/verify", {"email": email, "code": code})
