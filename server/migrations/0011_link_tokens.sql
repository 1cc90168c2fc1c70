ALTER TABLE users
  -- NULL for an account that signs in by magic link only.
  MODIFY password_hash VARCHAR(255),
  ADD COLUMN email_verified BOOLEAN NOT NULL DEFAULT FALSE,
  ADD COLUMN name_required BOOLEAN NOT NULL DEFAULT FALSE,
  ADD COLUMN new_password_required BOOLEAN NOT NULL DEFAULT FALSE;

ALTER TABLE sessions
  -- Until this instant, a session that a magic link started need not give the current password.
  ADD COLUMN password_exempt_until DATETIME(6);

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
