import pytest

from dev.translations import extract_messages, list_app_directories, read_catalog


def is_translated(message):
    return all(message.string) if message.pluralizable else bool(message.string)


@pytest.mark.parametrize("app_directory", list_app_directories(), ids=lambda directory: directory.name)
def test_russian_catalog_translates_exactly_the_messages_in_use(app_directory):
    expected = {(message.context, message.id) for message in extract_messages(app_directory) if message.id}

    translated_messages = filter(is_translated, read_catalog(app_directory))

    assert {(message.context, message.id) for message in translated_messages if message.id} == expected
