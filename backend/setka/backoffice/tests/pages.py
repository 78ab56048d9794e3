"""Requests to back-office pages, and readers of their responses."""

from html import unescape
from uuid import uuid4

from django.test import Client
from django.urls import reverse
from django.utils.html import strip_tags


def create_staff_client(user):
    client = Client()
    client.force_login(user)
    return client


def get_page_url(name, *instances, **query):
    return reverse(f"backoffice:{name}", args=[instance.id for instance in instances], query=query)


def get_model_url(model, view="changelist", **query):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{view}", query=query)


def get_instance_url(instance, view="change"):
    return reverse(f"admin:{instance._meta.app_label}_{instance._meta.model_name}_{view}", args=[instance.pk])


def submit_form(client, url, **fields):
    return client.post(url, {"submission_id": uuid4(), **fields}, follow=True)


def read_text(response):
    return " ".join(unescape(strip_tags(response.text)).split())


def list_rows(client, url):
    return list(client.get(url).context["cl"].result_list)
