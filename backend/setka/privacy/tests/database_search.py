from django.db import connection

TEXT_COLUMNS_SQL = """
    SELECT table_name, column_name FROM information_schema.columns
    WHERE table_schema = 'public' AND data_type IN ('text', 'character', 'character varying', 'json', 'jsonb', 'ARRAY')
"""


def find_columns_containing(values):
    """Return each text, JSON or array column of the database that contains one of `values`, as "table.column"."""
    quote_name = connection.ops.quote_name
    matches = set()
    with connection.cursor() as cursor:
        cursor.execute(TEXT_COLUMNS_SQL)
        for table, column in cursor.fetchall():
            cursor.execute(
                f"SELECT 1 FROM {quote_name(table)} WHERE {quote_name(column)}::text ILIKE ANY(%s)",
                [[f"%{value}%" for value in values]],
            )
            if cursor.fetchone():
                matches.add(f"{table}.{column}")
    return matches
