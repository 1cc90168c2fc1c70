-- A report's status is incidents.report_status, and the incident's row lock guards both rows.
CREATE TABLE reports (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  incident_id BINARY(16) NOT NULL,
  author_id BINARY(16) NOT NULL,
  version INT UNSIGNED NOT NULL DEFAULT 1,
  narrative MEDIUMTEXT NOT NULL,
  actions_taken MEDIUMTEXT NOT NULL,
  dispatched_at DATETIME(6),
  en_route_at DATETIME(6),
  on_scene_at DATETIME(6),
  cleared_at DATETIME(6),
  property_loss DECIMAL(14, 2),
  injuries INT NOT NULL DEFAULT 0,
  submitted_at DATETIME(6),
  updated_at DATETIME(6) NOT NULL,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY reports_by_incident (department_id, incident_id),
  FOREIGN KEY (department_id, incident_id) REFERENCES incidents (department_id, id),
  FOREIGN KEY (department_id, author_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE report_personnel (
  department_id BINARY(16) NOT NULL,
  report_id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  PRIMARY KEY (department_id, report_id, member_id),
  FOREIGN KEY (department_id, report_id) REFERENCES reports (department_id, id) ON DELETE CASCADE,
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
