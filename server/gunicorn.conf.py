"""Read by `gunicorn` when it starts in this directory. PORT and WEB_CONCURRENCY also apply."""

wsgi_app = "peglight.production:app"
worker_class = "gthread"
# Each open Socket.IO connection holds a thread.
threads = 100
control_socket_disable = True
