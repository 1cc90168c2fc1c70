-- submitted_at is NULL exactly while a report is editable, and approved_at is set exactly while
-- it is approved. The two indexes find unfinished reports by that, without reading history.
ALTER TABLE reports
  ADD review_comment MEDIUMTEXT,
  ADD returned_by BINARY(16),
  ADD returned_at DATETIME(6),
  ADD approved_by BINARY(16),
  ADD approved_at DATETIME(6),
  ADD amendment_reason MEDIUMTEXT,
  ADD revision_count INT UNSIGNED NOT NULL DEFAULT 0,
  ADD KEY reports_by_author (department_id, author_id, submitted_at, updated_at, id),
  ADD KEY reports_by_approval (department_id, approved_at, submitted_at, id),
  ADD FOREIGN KEY (department_id, returned_by) REFERENCES members (department_id, id),
  ADD FOREIGN KEY (department_id, approved_by) REFERENCES members (department_id, id);

ALTER TABLE incidents
  ADD KEY incidents_by_report_status
    (department_id, report_status, status, voided_at, opened_at, number_sequence);

CREATE TABLE report_apparatus (
  department_id BINARY(16) NOT NULL,
  report_id BINARY(16) NOT NULL,
  apparatus_id BINARY(16) NOT NULL,
  PRIMARY KEY (department_id, report_id, apparatus_id),
  KEY report_apparatus_by_unit (department_id, apparatus_id),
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
