from collections import Counter


def get_outcome(response):
    """Return the status and the error code, which is None for a successful response."""
    return response.status_code, response.json()["code"] if response.status_code >= 400 else None


def count_outcomes(responses):
    return Counter(map(get_outcome, responses))


def get_invalid_fields(response):
    assert get_outcome(response) == (400, "invalid_input")
    return set(response.json()["fields"])
