"""A minimal Socket.IO client, which can also leave out steps that a real one always takes."""

import json

import simple_websocket

from tests.support.processes import TIMEOUT_SECONDS

CONNECT, EVENT, CONNECT_ERROR = "40", "42", "44"


class SocketClient:
    def __init__(self, server, headers=None):
        url = f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket"
        self.websocket = simple_websocket.Client(url, headers=headers)

    def receive_packet(self, *packet_types, timeout=TIMEOUT_SECONDS):
        """Return the payload of the next packet of `packet_types`, or None after `timeout`."""
        while packet := self.websocket.receive(timeout):
            if packet.startswith(packet_types):
                return json.loads(packet[2:])
        return None

    def authenticate(self, auth):
        """Return the reason for a refusal, or None."""
        self.websocket.send(CONNECT + json.dumps(auth))
        return self.receive_packet(CONNECT, CONNECT_ERROR).get("message")

    def receive_event(self, timeout=TIMEOUT_SECONDS):
        packet = self.receive_packet(EVENT, timeout=timeout)
        assert packet is None or packet[0] == "changed"
        return packet and packet[1]

    def close(self):
        if self.websocket.connected:
            self.websocket.close()
