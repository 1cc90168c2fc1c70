CREATE TABLE rate_limit_counters (
  -- SHA-256 of the limit and its subject, which is an id, an email address or an IP address.
  key_hash VARBINARY(32) NOT NULL,
  attempt_count INT UNSIGNED NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  PRIMARY KEY (key_hash)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
