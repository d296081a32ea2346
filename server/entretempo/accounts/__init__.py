"""Users, sessions, passwords, one-time codes, export and deletion."""
