import pytest

pytest.register_assert_rewrite(f"{__name__}.base_machine", f"{__name__}.machine")
