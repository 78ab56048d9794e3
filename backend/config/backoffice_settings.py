"""Settings of the back office. config.settings includes them."""

from datetime import timedelta

from django.templatetags.static import static
from django.utils.functional import lazy

_static_lazy = lazy(static, str)

# setka.backoffice precedes unfold, and unfold precedes the admin, because each overrides templates of the next.
BACKOFFICE_APPS = ["setka.backoffice", "unfold.apps.BasicAppConfig", "django.contrib.admin", "axes"]
BACKOFFICE_MIDDLEWARE = ["axes.middleware.AxesMiddleware"]

# Messages name members. The default storage would overflow into the session table, which erasure does not cover.
MESSAGE_STORAGE = "django.contrib.messages.storage.cookie.CookieStorage"

# Staff sign-in
AUTHENTICATION_BACKENDS = ["axes.backends.AxesStandaloneBackend", "django.contrib.auth.backends.ModelBackend"]
LOGIN_URL = LOGOUT_REDIRECT_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"

# A hall shares one Wi-Fi address, so failures count for the user name and the address together.
AXES_LOCKOUT_PARAMETERS = [["username", "ip_address"]]
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_RESET_ON_SUCCESS = True
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_ONLY_ADMIN_SITE = True
AXES_ENABLE_ADMIN = False
AXES_DISABLE_ACCESS_LOG = True
AXES_CLIENT_IP_CALLABLE = "setka.backoffice.sign_in.find_client_address"
AXES_LOCKOUT_CALLABLE = "setka.backoffice.sign_in.render_lockout"
AXES_USERNAME_CALLABLE = "setka.backoffice.sign_in.hash_username"
AXES_USERNAME_FORM_FIELD = "username"
# `next` can hold a search query with a member's name.
AXES_SENSITIVE_PARAMETERS = ["username", "ip_address", "next"]

UNFOLD = {
    "SITE_TITLE": "Setka",
    "SITE_HEADER": "Setka",
    "SITE_URL": None,
    "SITE_ICON": _static_lazy("backoffice/logo.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "type": "image/svg+xml", "href": _static_lazy("backoffice/logo.svg")}],
    "SHOW_HISTORY": False,
    "SHOW_LANGUAGES": True,
    "BORDER_RADIUS": "10px",
    "DASHBOARD_CALLBACK": "setka.backoffice.dashboard.build_home_context",
    "LOGIN": {"form": "setka.backoffice.forms.staff.SignInForm"},
    "SIDEBAR": {"navigation": "setka.backoffice.navigation.build_sidebar"},
    "STYLES": [
        _static_lazy(f"backoffice/{name}.css")
        for name in ("theme", "layout", "components", "cards", "forms", "timetable")
    ],
    "SCRIPTS": [_static_lazy("backoffice/forms.js")],
    "COLORS": {
        "base": {
            "50": "#F4F6FA",
            "100": "#EDF1F7",
            "200": "#E2E8F0",
            "300": "#CBD5E1",
            "400": "#A3B1C6",
            "500": "#5F6E86",
            "600": "#45536A",
            "700": "#2E3F5E",
            "800": "#25344F",
            "900": "#141F33",
            "950": "#0A1220",
        },
        "primary": {
            "50": "#F0F9FE",
            "100": "#E1F3FC",
            "200": "#B9E5FA",
            "300": "#85D5F8",
            "400": "#66CCF7",
            "500": "#4CC3F5",
            "600": "#006FB0",
            "700": "#005C93",
            "800": "#22508F",
            "900": "#1B3B6F",
            "950": "#12294F",
        },
    },
}
