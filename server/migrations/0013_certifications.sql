CREATE TABLE certifications (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  name VARCHAR(200) NOT NULL,
  issuer VARCHAR(200) NOT NULL,
  issued_on DATE NOT NULL,
  expires_on DATE,
  -- Sorts a certification that never expires last.
  expiry_sort_date DATE AS (COALESCE(expires_on, DATE '9999-12-31')) STORED,
  -- The certification that renewed this one.
  superseded_by_id BINARY(16),
  PRIMARY KEY (department_id, id),
  -- Lists the current certifications without reading the superseded ones.
  KEY certifications_by_expiry (department_id, superseded_by_id, expiry_sort_date, id),
  KEY certifications_by_member (department_id, member_id, expiry_sort_date, id),
  KEY certifications_by_name (department_id, name),
  KEY certifications_by_issuer (department_id, issuer),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, superseded_by_id) REFERENCES certifications (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- The reminders that the mail server has accepted.
CREATE TABLE certification_reminders (
  department_id BINARY(16) NOT NULL,
  certification_id BINARY(16) NOT NULL,
  -- Part of the key, so that an edited expiry date gets its own reminders.
  expires_on DATE NOT NULL,
  stage ENUM('warning', 'expiry') NOT NULL,
  recipient_id BINARY(16) NOT NULL,
  sent_at DATETIME(6) NOT NULL,
  PRIMARY KEY (department_id, certification_id, expires_on, stage, recipient_id),
  FOREIGN KEY (department_id, certification_id)
    REFERENCES certifications (department_id, id) ON DELETE CASCADE,
  FOREIGN KEY (department_id, recipient_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
