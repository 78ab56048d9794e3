from django.contrib.auth.hashers import Argon2PasswordHasher


class BoundedMemoryArgon2Hasher(Argon2PasswordHasher):
    """OWASP's 12 MiB configuration with twice its iterations. Django's allocates 100 MiB for each sign-in."""

    memory_cost = 12 * 1024
    time_cost = 6
    parallelism = 1
