"""A fake of the school's hosted payment page. It implements the protocol in docs/payments.md."""
