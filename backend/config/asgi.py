import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()
# The consumer imports models, so it is loaded after get_asgi_application has set Django up.
consumer_class = import_string("setka.notifications.live.consumer.UpdatesConsumer")

application = ProtocolTypeRouter({"http": http_application, "websocket": consumer_class.as_asgi()})
