"""Socket.IO updates."""
