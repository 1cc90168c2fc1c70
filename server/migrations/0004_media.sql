CREATE TABLE media (
  department_id BINARY(16) NOT NULL,
  media_key BINARY(16) NOT NULL,
  uploaded_by BINARY(16) NOT NULL,
  -- The total of the files of every size.
  byte_count BIGINT UNSIGNED NOT NULL,
  created_at DATETIME(6) NOT NULL,
  -- NULL while media_references has a row for the key.
  unreferenced_since DATETIME(6),
  PRIMARY KEY (department_id, media_key),
  KEY media_by_unreferenced_time (unreferenced_since),
  FOREIGN KEY (department_id, uploaded_by) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE media_references (
  department_id BINARY(16) NOT NULL,
  owner_type ENUM('report', 'report_revision', 'certification', 'inspection', 'pre_plan') NOT NULL,
  owner_id BINARY(16) NOT NULL,
  list_index INT UNSIGNED NOT NULL,
  media_key BINARY(16) NOT NULL,
  PRIMARY KEY (department_id, owner_type, owner_id, list_index),
  KEY media_references_by_key (department_id, media_key, owner_type, owner_id, list_index),
  FOREIGN KEY (department_id, media_key) REFERENCES media (department_id, media_key)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- The sum of media.byte_count, so that the quota check reads and locks one row.
CREATE TABLE media_usage (
  department_id BINARY(16) NOT NULL,
  byte_count BIGINT UNSIGNED NOT NULL,
  PRIMARY KEY (department_id),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- A key whose files are deleted at due_at, unless it has a row in media by then.
CREATE TABLE media_cleanups (
  department_id BINARY(16) NOT NULL,
  media_key BINARY(16) NOT NULL,
  due_at DATETIME(6) NOT NULL,
  PRIMARY KEY (department_id, media_key),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
