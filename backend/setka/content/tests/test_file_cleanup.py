import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from setka.content.models import MaterialKind
from setka.content.tests.factories import PDF_BYTES, MaterialFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def material():
    return MaterialFactory(kind=MaterialKind.DOCUMENT, file=ContentFile(PDF_BYTES, name="plan.pdf"))


def test_deleting_a_material_deletes_its_file(material):
    file_name = material.file.name

    material.delete()

    assert not default_storage.exists(file_name)


def test_replacing_a_file_keeps_only_the_new_one(material):
    previous_file_name = material.file.name

    material.file = ContentFile(PDF_BYTES, name="new-plan.pdf")
    material.save()

    assert not default_storage.exists(previous_file_name)
    assert default_storage.exists(material.file.name)
