"""`npm run faults`: breaks the services of a private server while clients write to it."""
