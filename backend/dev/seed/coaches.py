from dataclasses import dataclass


@dataclass(frozen=True)
class CoachProfile:
    name: str
    level_names: list[str]
    photo_file_name: str | None
    bio: str


COACH_PROFILES = [
    CoachProfile(
        "Olga Belova",
        ["Beginner", "Intermediate"],
        None,
        "A setter for twelve seasons and a coach for eight. Olga builds every session around the first touch, and "
        "ends it with a game.",
    ),
    CoachProfile(
        "Denis Orlov",
        ["Intermediate", "Advanced"],
        "denis-orlov.webp",
        "Denis played outside hitter for his university and then for six seasons in the regional league. He films "
        "your approach, finds the one step that costs you height, and drills it until it sticks.",
    ),
    CoachProfile(
        "Marat Safonov",
        ["Advanced", "Pro"],
        "marat-safonov.webp",
        "Our head coach spent fifteen years as a professional middle blocker. Marat teaches you to read the setter "
        "before the ball leaves their hands, and leads the school's team in the city league.",
    ),
    CoachProfile(
        "Irina Volkova",
        ["Beginner", "Intermediate"],
        "irina-volkova.webp",
        "Irina has a degree in physical education and has taught hundreds of adults their first serve. Her morning "
        "groups are calm, thorough and easy on knees and shoulders.",
    ),
    CoachProfile(
        "Pavel Kim",
        ["Beginner", "Intermediate"],
        "pavel-kim.webp",
        "Pavel came indoors from beach volleyball, where nobody can hide. Expect small teams, long rallies and more "
        "touches of the ball than you thought would fit in an evening.",
    ),
    CoachProfile(
        "Elena Gromova",
        ["Intermediate", "Advanced", "Pro"],
        "elena-gromova.webp",
        "A libero for ten professional seasons, Elena believes that no ball is out of reach. Her sessions are fast "
        "and loud, with a focus on serve receive and floor defence.",
    ),
]
