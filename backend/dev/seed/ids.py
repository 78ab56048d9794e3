"""Stable ids, by which a later run finds a seeded row that has been renamed or rescheduled."""

from uuid import UUID, uuid5

SEED_NAMESPACE = UUID("6f1d0c1e-53b7-4a0e-9a55-7c2f4be0d3a1")


def build_seed_id(*parts: object) -> UUID:
    return uuid5(SEED_NAMESPACE, "/".join(map(str, parts)))
