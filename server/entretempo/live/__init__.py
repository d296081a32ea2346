"""Socket.IO events that tell a psychologist's app what to refetch."""
