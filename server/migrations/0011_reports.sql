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
  review_comment MEDIUMTEXT,
  returned_by BINARY(16),
  returned_at DATETIME(6),
  approved_by BINARY(16),
  approved_at DATETIME(6),
  amendment_reason MEDIUMTEXT,
  revision_count INT UNSIGNED NOT NULL DEFAULT 0,
  neris MEDIUMTEXT,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY reports_by_incident (department_id, incident_id),
  -- submitted_at is NULL exactly while a report is editable, and approved_at is set exactly while
  -- it is approved. The next indexes find unfinished reports by that, without reading history.
  KEY reports_by_author (department_id, author_id, submitted_at, updated_at, id),
  KEY reports_by_last_change (department_id, submitted_at, updated_at, id),
  KEY reports_by_approval (department_id, approved_at, submitted_at, id),
  FOREIGN KEY (department_id, incident_id) REFERENCES incidents (department_id, id),
  FOREIGN KEY (department_id, author_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, returned_by) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, approved_by) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE report_personnel (
  department_id BINARY(16) NOT NULL,
  report_id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  PRIMARY KEY (department_id, report_id, member_id),
  FOREIGN KEY (department_id, report_id) REFERENCES reports (department_id, id) ON DELETE CASCADE,
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE report_apparatus (
  department_id BINARY(16) NOT NULL,
  report_id BINARY(16) NOT NULL,
  apparatus_id BINARY(16) NOT NULL,
  -- Copies from the report's incident, so that an index orders a unit's incidents.
  incident_id BINARY(16) NOT NULL,
  incident_opened_at DATETIME(6) NOT NULL,
  PRIMARY KEY (department_id, report_id, apparatus_id),
  KEY report_apparatus_by_unit (department_id, apparatus_id, incident_opened_at, incident_id),
  FOREIGN KEY (department_id, report_id) REFERENCES reports (department_id, id) ON DELETE CASCADE,
  FOREIGN KEY (department_id, apparatus_id) REFERENCES apparatus (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE report_revisions (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  report_id BINARY(16) NOT NULL,
  revision_number INT UNSIGNED NOT NULL,
  -- The approved report as JSON. It is text, because a JSON column can round an amount of money.
  snapshot MEDIUMTEXT NOT NULL,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY report_revisions_by_number (department_id, report_id, revision_number),
  FOREIGN KEY (department_id, report_id) REFERENCES reports (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
