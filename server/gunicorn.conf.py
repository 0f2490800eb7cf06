"""Read by `gunicorn` in this directory. WEB_CONCURRENCY sets the process count and PORT the address."""

wsgi_app = "config.wsgi:application"
# Threads would hand the GIL over at each database call, which raises the CPU time of a poll by half.
worker_class = "sync"
# Instances on one host would otherwise share the default socket path.
control_socket_disable = True
