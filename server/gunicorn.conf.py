"""Read by `gunicorn` in this directory. WEB_CONCURRENCY sets the process count and PORT the address."""

wsgi_app = "config.wsgi:application"
# Password hashing and image decoding release the GIL, so with threads they do not hold up the polls.
# Each thread keeps one PostgreSQL connection.
threads = 4
# Instances on one host would otherwise share the default socket path.
control_socket_disable = True
