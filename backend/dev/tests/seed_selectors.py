from dev.seed.dates import get_relative_date
from setka.schedule.selectors import list_sessions


def list_sessions_between(first_day_offset, last_day_offset):
    return list_sessions(first_date=get_relative_date(first_day_offset), last_date=get_relative_date(last_day_offset))
