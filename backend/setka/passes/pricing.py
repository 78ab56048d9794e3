from setka.passes.models import Pass, PassProduct


def calculate_used_amount(member_pass: Pass) -> int:
    return member_pass.sessions_used * member_pass.refund_session_price


def calculate_refund(member_pass: Pass) -> int:
    return max(0, member_pass.price_paid - calculate_used_amount(member_pass))


def calculate_price_per_session(product: PassProduct) -> int:
    """Round half up to a whole kopeck."""
    return (product.price + product.sessions_total // 2) // product.sessions_total


def calculate_saving(product: PassProduct, *, single_visit_price: int) -> int:
    return max(0, product.sessions_total * single_visit_price - product.price)
