"""Requests to the sign-in endpoints, each from a new guest client."""

import re

from django.core import mail
from rest_framework.test import APIClient

from setka.accounts.tests.factories import PASSWORD

NEW_PASSWORD = "new-test-password"


def post_registration(email="olga@example.com", headers=None, **fields):
    body = {"email": email, "password": PASSWORD, "name": "Olga Petrova", "phone": "+79031112233", "consent": True}
    return APIClient().post("/api/v1/auth/register", body | fields, headers=headers)


def post_login(email, password=PASSWORD, headers=None):
    return APIClient().post("/api/v1/auth/login", {"email": email, "password": password}, headers=headers)


def post_refresh(refresh_token):
    return APIClient().post("/api/v1/auth/refresh", {"refreshToken": refresh_token})


def post_logout(refresh_token):
    return APIClient().post("/api/v1/auth/logout", {"refreshToken": refresh_token})


def post_reset(email, headers=None):
    return APIClient().post("/api/v1/auth/reset", {"email": email}, headers=headers)


def post_reset_confirmation(email, code, password=NEW_PASSWORD):
    return APIClient().post("/api/v1/auth/reset/confirm", {"email": email, "code": code, "password": password})


def get_profile(access_token):
    return APIClient().get("/api/v1/me", headers={"Authorization": f"Bearer {access_token}"})


def read_emailed_code():
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def request_reset_code(email):
    post_reset(email)
    return read_emailed_code()


def generate_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
