"""Access restrictions and protected areas."""
