"""gunicorn reads this file from the working directory.

PORT, WEB_CONCURRENCY and GUNICORN_CMD_ARGS apply as gunicorn documents them.
"""

wsgi_app = "longhand_server.production:create_production_app()"

# The sync worker is killed when a request lasts longer than `timeout`.
worker_class = "gthread"
threads = 32

# Invalid settings then stop the server before it binds its port.
preload_app = True

# Lets uploads in progress finish during a deployment.
graceful_timeout = 120

accesslog = "-"

# Unused, and its default path is shared by every instance on a host.
control_socket_disable = True
