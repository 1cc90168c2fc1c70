mod connection_resets;
