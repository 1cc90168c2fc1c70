CREATE TABLE departments (
  id BINARY(16) NOT NULL,
  name VARCHAR(200) NOT NULL,
  type ENUM('volunteer', 'career', 'combination') NOT NULL,
  time_zone VARCHAR(64) NOT NULL,
  created_at DATETIME(6) NOT NULL,
  neris_id CHAR(10),
  neris_default_city VARCHAR(200),
  neris_default_state CHAR(2),
  PRIMARY KEY (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE stations (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  name VARCHAR(200) NOT NULL,
  removed_at DATETIME(6),
  -- NULL once the station is removed, so that the unique key allows its name to be reused.
  listed_name VARCHAR(200) AS (IF(removed_at IS NULL, name, NULL)) STORED,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY stations_by_name (department_id, listed_name),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE members (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  user_id BINARY(16),
  name VARCHAR(200) NOT NULL,
  -- RANK is a reserved word in MySQL.
  rank_title VARCHAR(200) NOT NULL DEFAULT '',
  role ENUM('admin', 'dispatcher', 'training_officer', 'responder') NOT NULL,
  phone VARCHAR(200),
  active BOOLEAN NOT NULL DEFAULT TRUE,
  station_id BINARY(16),
  joined_at DATETIME(6) NOT NULL,
  -- The contact address of a member without an account. Otherwise users.email applies.
  email VARCHAR(254) COLLATE utf8mb4_bin,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY members_by_user (user_id, department_id),
  KEY members_by_name (department_id, name, id),
  KEY members_by_station (department_id, station_id, active),
  FOREIGN KEY (department_id) REFERENCES departments (id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE invites (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
  role ENUM('admin', 'dispatcher', 'training_officer', 'responder') NOT NULL,
  code VARCHAR(8) COLLATE utf8mb4_bin NOT NULL,
  created_at DATETIME(6) NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  used_at DATETIME(6),
  -- The record that the invite links to an account; after redemption, the member that it admitted.
  member_id BINARY(16),
  revoked_at DATETIME(6),
  PRIMARY KEY (department_id, id),
  UNIQUE KEY invites_by_code (code),
  KEY pending_invites_by_time (department_id, used_at, revoked_at, created_at, id),
  FOREIGN KEY (department_id) REFERENCES departments (id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- A member without a row has the defaults.
CREATE TABLE notification_preferences (
  department_id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  email_on_new_incident BOOLEAN NOT NULL,
  PRIMARY KEY (department_id, member_id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
