from dev.seed.dates import build_datetime, get_relative_date
from dev.seed.files import read_article, read_media_file
from setka.content.models import Material, MaterialKind

PUBLICATION_INTERVAL_DAYS = 6


def seed_materials() -> None:
    if Material.objects.exists():
        return

    materials = [
        Material(title="Your first session", body=read_article("first-session.md")),
        Material(
            title="How rotation works",
            kind=MaterialKind.VIDEO,
            body="Your team rotates **one zone clockwise** each time it wins the serve back. Follow the yellow "
            "player through all six zones.",
            file=read_media_file("rotation.mp4"),
        ),
        Material(title="A forearm pass that you can trust", body=read_article("forearm-pass.md")),
        Material(
            title="The 10-minute warm-up",
            kind=MaterialKind.DOCUMENT,
            body="Eight moves on one page. Keep it on your phone, or print it for your bag.",
            file=read_media_file("warm-up.pdf"),
        ),
        Material(title="The float serve in five steps", body=read_article("float-serve.md")),
        Material(title="Which level is right for you?", body=read_article("choosing-a-level.md")),
    ]
    for index, material in enumerate(materials, start=1):
        material.published_at = build_datetime(get_relative_date(-index * PUBLICATION_INTERVAL_DAYS), 12)
        material.save()
