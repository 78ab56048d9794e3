"""Invariants that span tables, which database constraints cannot express.

Each check is one SQL statement that returns the violating rows. It reads one snapshot and takes no row lock, so it is
correct on a live database.
"""
