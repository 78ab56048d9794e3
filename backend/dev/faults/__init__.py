"""Fault injection: makes chosen API requests fail or run late.

POST /dev/faults {method, path, status?, code?, delaySeconds?, count?, memberId?} adds a fault. `path` has no query
string, may omit /api/v1, and may contain `*`. DELETE /dev/faults removes every fault, or with ?memberId= that member's.
"""
