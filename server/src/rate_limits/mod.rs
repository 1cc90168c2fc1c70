//! Limits on attempts, shared by every server instance.
