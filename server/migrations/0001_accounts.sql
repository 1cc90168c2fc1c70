CREATE TABLE users (
  id BINARY(16) NOT NULL,
  -- Stored in lower case. A case-insensitive collation would also equate accented letters.
  email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  -- NULL for an account that signs in by magic link only.
  password_hash VARCHAR(255),
  created_at DATETIME(6) NOT NULL,
  email_verified BOOLEAN NOT NULL DEFAULT FALSE,
  name_required BOOLEAN NOT NULL DEFAULT FALSE,
  new_password_required BOOLEAN NOT NULL DEFAULT FALSE,
  PRIMARY KEY (id),
  UNIQUE KEY users_by_email (email)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE sessions (
  id BINARY(16) NOT NULL,
  user_id BINARY(16) NOT NULL,
  -- The generation of the newest refresh token issued for this session.
  refresh_generation INT UNSIGNED NOT NULL,
  created_at DATETIME(6) NOT NULL,
  refreshed_at DATETIME(6) NOT NULL,
  -- Until this instant, a session that a magic link started need not give the current password.
  password_exempt_until DATETIME(6),
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE link_tokens (
  -- SHA-256 of the token in the mailed link.
  token_hash VARBINARY(32) NOT NULL,
  purpose ENUM('sign_in', 'verify_email') NOT NULL,
  -- A token proves access to a mailbox, so it names an address and not a user.
  email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  PRIMARY KEY (token_hash),
  KEY link_tokens_by_email (email)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE rate_limit_counters (
  -- SHA-256 of the limit and its subject, which is an id, an email address or an IP address.
  key_hash VARBINARY(32) NOT NULL,
  attempt_count INT UNSIGNED NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  PRIMARY KEY (key_hash)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
