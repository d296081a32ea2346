"""The links that let a psychologist read a client's journal."""
