from rest_framework.test import APIClient

from setka.accounts.services.tokens import issue_tokens


def create_member_client(member):
    return APIClient(headers={"Authorization": f"Bearer {issue_tokens(member.user).access_token}"})
