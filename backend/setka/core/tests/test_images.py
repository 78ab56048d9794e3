import re
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.forms import modelform_factory
from PIL import ExifTags, Image, ImageCms

from setka.core.images import MAX_IMAGE_BYTES, SOURCE_FORMATS
from setka.schedule.models import Coach

pytestmark = pytest.mark.django_db

CoachForm = modelform_factory(Coach, fields=["name", "photo"])


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def build_form(content, file_name="photo.jpg"):
    return CoachForm({"name": "Olga Belova"}, {"photo": SimpleUploadedFile(file_name, content)})


def create_coach(file_name="photo.jpg"):
    return build_form(encode_image(Image.new("RGB", (40, 20))), file_name).save()


def upload_image(content):
    with build_form(content).save().photo.open() as stored_file:
        return Image.open(BytesIO(stored_file.read()))


@pytest.mark.parametrize(
    ("source_size", "expected_size"),
    [((3000, 1500), (1200, 600)), ((1500, 3000), (600, 1200)), ((300, 200), (300, 200)), ((20_000, 1), (1200, 1))],
)
def test_image_is_reduced_to_the_stored_bounds_and_never_enlarged(source_size, expected_size):
    assert upload_image(encode_image(Image.new("RGB", source_size))).size == expected_size


@pytest.mark.parametrize("image_format", SOURCE_FORMATS)
def test_image_is_stored_as_webp(image_format):
    assert upload_image(encode_image(Image.new("RGB", (40, 20)), image_format)).format == "WEBP"


def test_image_is_stored_under_a_random_name():
    assert re.fullmatch(r"coaches/[0-9a-f-]{36}\.webp", create_coach("Olga at home.jpg").photo.name)


def test_exif_orientation_is_applied():
    image = Image.new("RGB", (40, 20), "black")
    image.paste("white", (0, 0, 20, 20))
    rotate_clockwise = build_exif(ExifTags.Base.Orientation, 6)

    stored_image = upload_image(encode_image(image, exif=rotate_clockwise)).convert("L")

    assert stored_image.size == (20, 40)
    assert [stored_image.getpixel((10, y)) for y in (5, 35)] == pytest.approx([255, 0], abs=5)


@pytest.mark.parametrize("image_format", ["JPEG", "WEBP"])
def test_exif_and_xmp_metadata_is_removed(image_format):
    exif = build_exif(ExifTags.Base.Artist, "Olga Belova")
    content = encode_image(Image.new("RGB", (40, 20)), image_format, exif=exif, xmp=b"<city>Moscow</city>")

    assert upload_image(content).info.keys().isdisjoint({"exif", "xmp"})


def test_rgb_colour_profile_is_kept():
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    stored_image = upload_image(encode_image(Image.new("RGB", (40, 20)), icc_profile=icc_profile))

    assert stored_image.info["icc_profile"] == icc_profile


def test_transparency_is_kept():
    stored_image = upload_image(encode_image(Image.new("RGBA", (40, 20), (255, 0, 0, 128)), "PNG"))

    assert stored_image.getchannel("A").getpixel((0, 0)) == 128


def test_16_bit_greyscale_image_keeps_its_brightness():
    stored_image = upload_image(encode_image(Image.new("I;16", (40, 20), 0x8000), "PNG"))

    assert stored_image.getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=2)


def test_cmyk_image_is_converted_to_rgb():
    stored_image = upload_image(encode_image(Image.new("CMYK", (40, 20), (0, 255, 255, 0))))

    assert stored_image.getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=5)


@pytest.mark.parametrize("content", [b"plain text", b'<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>'])
def test_file_that_is_not_a_raster_image_is_rejected(content):
    assert build_form(content).has_error("photo", "invalid_image")


def test_format_outside_source_formats_is_rejected():
    assert build_form(encode_image(Image.new("RGB", (40, 20)), "PCX")).has_error("photo", "invalid_image")


@pytest.mark.parametrize("image_format", SOURCE_FORMATS)
def test_truncated_image_is_rejected(image_format):
    content = encode_image(Image.effect_noise((200, 200), 50).convert("RGB"), image_format)

    assert build_form(content[: len(content) // 2]).has_error("photo", "invalid_image")


def test_image_above_the_byte_limit_is_rejected():
    content = encode_image(Image.new("RGB", (40, 20))).ljust(MAX_IMAGE_BYTES + 1, b"\0")

    assert build_form(content).has_error("photo", "image_too_large")


def test_image_above_the_pixel_limit_is_rejected():
    content = encode_image(Image.new("1", (10_000, 5001)), "PNG")

    assert build_form(content).has_error("photo", "image_too_large")


def test_editing_another_field_keeps_the_stored_image():
    stored_name = create_coach().photo.name

    coach = CoachForm({"name": "Olga Orlova"}, instance=Coach.objects.get()).save()

    assert coach.photo.name == stored_name


def test_missing_stored_image_is_a_field_error():
    photo = create_coach().photo
    photo.storage.delete(photo.name)

    form = CoachForm({"name": "Olga Orlova"}, instance=Coach.objects.get())

    assert form.has_error("photo", "invalid_image")
