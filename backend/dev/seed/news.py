from dev.seed.dates import build_datetime, get_relative_date
from dev.seed.files import read_media_file
from setka.content.models import NewsItem


def seed_news() -> None:
    if NewsItem.objects.exists():
        return

    _create_news_item(
        "School cup: team entries are open",
        "Mixed teams of six, all levels welcome. The final is at Dinamo on the first Sunday of next month.",
        "A team needs at least two women on court and may have one player from a Pro group. Group matches are two "
        "sets to 21, and every team plays at least three of them.",
        "Give your team's name to any coach. No team? Tell us your level and we will find you one. There is room for "
        "twelve teams, and entry is free with an active pass.",
        image_file_name="school-cup.webp",
        day_offset=-1,
    )
    _create_news_item(
        "Morning sessions start at Taganka",
        "Tuesdays and Thursdays at 07:30, with showers open from seven.",
        "The trial weeks went so well that mornings are now part of the timetable. Irina Volkova takes the "
        "Intermediate group on Tuesdays and Beginners on Thursdays. We finish at 09:00 sharp.",
        "Your usual pass works. Before eight, use the side entrance from the courtyard.",
        image_file_name="morning-sessions.webp",
        day_offset=-5,
    )
    _create_news_item(
        "Our team wins 3–1 in the city league",
        "A set down at home, Setka came back to win 21–25, 25–19, 25–22, 26–24.",
        "The fourth set looked lost at 21–24, until three float serves and two blocks turned it round. “We passed "
        "better than they did, and that was the whole match,” said head coach Marat Safonov.",
        "Thank you to everyone who filled the balcony at Dinamo. The win takes us up to third place.",
        image_file_name="league-win.webp",
        day_offset=-12,
    )
    _create_news_item(
        "Sokolniki has a new floor",
        "Sprung maple, fresh lines and brighter lights. Your knees will notice the difference.",
        "We have also replaced the posts, so the net now moves between women's, mixed and men's height in under a "
        "minute.",
        "Please help us look after it: change into clean indoor shoes with non-marking soles, and bring only water "
        "onto the court.",
        image_file_name="new-floor.webp",
        day_offset=-21,
    )
    _create_news_item(
        "Never played? Start with First steps",
        "Four Beginner sessions in 30 days, at our lowest price for a session.",
        "That is enough to learn the pass, the set and the serve, and to play your first real game. Most people come "
        "on their own, and you can join in any week at any of our three halls.",
        "You will find First steps under Passes. Before you come, read “Your first session” in Materials.",
        image_file_name="first-steps.webp",
        day_offset=-34,
    )


def _create_news_item(title: str, *paragraphs: str, image_file_name: str, day_offset: int) -> None:
    published_at = build_datetime(get_relative_date(day_offset), 12)
    NewsItem.objects.create(
        title=title,
        body="\n\n".join(paragraphs),
        image=read_media_file(image_file_name),
        published_at=published_at,
        announced_at=published_at,
    )
