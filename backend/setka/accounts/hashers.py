from django.contrib.auth.hashers import Argon2PasswordHasher


class BoundedMemoryArgon2Hasher(Argon2PasswordHasher):
    """Django's defaults make a worker allocate 100 MiB and start 8 threads for each sign-in."""

    memory_cost = 32 * 1024
    time_cost = 4
    parallelism = 1
