CREATE TABLE departments (
  id BINARY(16) NOT NULL,
  name VARCHAR(200) NOT NULL,
  type ENUM('volunteer', 'career', 'combination') NOT NULL,
  time_zone VARCHAR(64) NOT NULL,
  created_at DATETIME(6) NOT NULL,
  PRIMARY KEY (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE stations (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  name VARCHAR(200) NOT NULL,
  PRIMARY KEY (department_id, id),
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
  PRIMARY KEY (department_id, id),
  UNIQUE KEY members_by_user (user_id, department_id),
  KEY members_by_name (department_id, name, id),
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
  PRIMARY KEY (department_id, id),
  UNIQUE KEY invites_by_code (code),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE activity_entries (
  department_id BINARY(16) NOT NULL,
  at DATETIME(6) NOT NULL,
  id BINARY(16) NOT NULL,
  actor_id BINARY(16) NOT NULL,
  action VARCHAR(48) NOT NULL,
  entity_type VARCHAR(32) NOT NULL,
  entity_id BINARY(16) NOT NULL,
  -- The record's name or number at the time, so the entry outlives a rename or a deletion.
  entity_label VARCHAR(254) NOT NULL,
  -- A second record that the action involves, such as the member whose status a dispatcher set.
  subject_label VARCHAR(254),
  PRIMARY KEY (department_id, at, id),
  KEY activity_by_actor (department_id, actor_id, at, id),
  KEY activity_by_entity_type (department_id, entity_type, at, id),
  FOREIGN KEY (department_id, actor_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
