import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        if not self.server.is_available:
            self.server.refused_connection_count += 1
            return
        with suppress(OSError), socket.create_connection(self.server.upstream_address) as upstream:
            self.server.upstream_sockets.append(upstream)
            peers = {self.request: upstream, upstream: self.request}
            for peer in peers:
                peer.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            while True:
                [source, *_], _, _ = select.select(peers, [], [])
                if not (data := source.recv(65536)):
                    return
                peers[source].sendall(data)


class TcpProxy(ThreadingTCPServer):
    """Stands between the server under test and a service, so that an outage disturbs no other user of the service."""

    daemon_threads = True
    request_queue_size = 64

    def __init__(self, upstream_address):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.upstream_address = upstream_address
        self.upstream_sockets = []
        self.is_available = True
        self.refused_connection_count = 0
        self.port = self.server_address[1]
        Thread(target=self.serve_forever, args=[0.05], daemon=True).start()

    def start_outage(self):
        """Drops the open connections, and each new one until `end_outage`."""
        self.refused_connection_count = 0
        self.is_available = False
        while self.upstream_sockets:
            with suppress(OSError):
                self.upstream_sockets.pop().shutdown(socket.SHUT_RDWR)

    def end_outage(self):
        self.is_available = True

    def close(self):
        self.shutdown()
        self.start_outage()
        self.server_close()
