"""Check-ins and thought logs."""
