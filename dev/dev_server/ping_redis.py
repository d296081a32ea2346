"""Exits with a non-zero status unless Redis answers at REDIS_URL."""

import os

from redis import Redis

if __name__ == "__main__":
    Redis.from_url(os.environ["REDIS_URL"], socket_timeout=2, socket_connect_timeout=2).ping()
