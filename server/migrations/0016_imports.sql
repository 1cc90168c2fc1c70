CREATE TABLE imports (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  entity_type ENUM('incident', 'member', 'apparatus', 'certification', 'occupancy') NOT NULL,
  file_name VARCHAR(200) NOT NULL,
  unread_sheet_count INT UNSIGNED NOT NULL DEFAULT 0,
  status ENUM('previewed', 'running', 'completed', 'failed', 'undoing', 'undone') NOT NULL
    DEFAULT 'previewed',
  settings JSON,
  row_count INT UNSIGNED NOT NULL DEFAULT 0,
  planned_count INT UNSIGNED NOT NULL DEFAULT 0,
  created_count INT UNSIGNED NOT NULL DEFAULT 0,
  skipped_count INT UNSIGNED NOT NULL DEFAULT 0,
  error_count INT UNSIGNED NOT NULL DEFAULT 0,
  deleted_count INT UNSIGNED NOT NULL DEFAULT 0,
  -- The task that is importing or undoing, and the time by which it must renew its lease.
  run_id BINARY(16),
  lease_expires_at DATETIME(6),
  -- NULL once the uploaded file is deleted.
  file_expires_at DATETIME(6),
  created_at DATETIME(6) NOT NULL,
  created_by BINARY(16) NOT NULL,
  PRIMARY KEY (department_id, id),
  KEY imports_by_file_expiry (file_expires_at),
  FOREIGN KEY (department_id, created_by) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE imported_records (
  department_id BINARY(16) NOT NULL,
  record_id BINARY(16) NOT NULL,
  import_id BINARY(16) NOT NULL,
  record_table
    ENUM('incidents', 'members', 'apparatus', 'certifications', 'occupancies', 'stations') NOT NULL,
  -- NULL for a station or a unit that was created because a row names it.
  duplicate_key BINARY(16),
  PRIMARY KEY (department_id, record_id),
  KEY imported_records_by_import (department_id, import_id, record_table, record_id),
  FOREIGN KEY (department_id, import_id) REFERENCES imports (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
