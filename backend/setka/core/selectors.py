from setka.core.models import SCHOOL_ID, School


def get_school() -> School:
    school, _ = School.objects.get_or_create(id=SCHOOL_ID)
    return school
