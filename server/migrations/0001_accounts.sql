CREATE TABLE users (
  id BINARY(16) NOT NULL,
  -- Stored in lower case. A case-insensitive collation would also equate accented letters.
  email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  password_hash VARCHAR(255) NOT NULL,
  created_at DATETIME(6) NOT NULL,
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
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
