"""Drops the database at DATABASE_URL and deletes the Redis keys under REDIS_KEY_PREFIX."""

import os

from redis import Redis

from dev_server.postgres import drop_database

if __name__ == "__main__":
    drop_database(os.environ["DATABASE_URL"])
    redis = Redis.from_url(os.environ["REDIS_URL"])
    for key in redis.scan_iter(f"*{os.environ['REDIS_KEY_PREFIX']}*"):
        redis.delete(key)
