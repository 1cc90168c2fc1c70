CREATE TABLE training_sessions (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  topic VARCHAR(200) NOT NULL,
  date DATE NOT NULL,
  hours DECIMAL(4, 2) NOT NULL,
  instructor VARCHAR(200) NOT NULL,
  category ENUM('company', 'facility', 'officer', 'driver', 'hazmat', 'ems', 'other') NOT NULL,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY training_sessions_by_date (department_id, date, id),
  -- Covers the list, so that a search without matches reads no table rows.
  KEY training_sessions_for_list (department_id, date, id, category, hours, topic, instructor),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE training_attendees (
  department_id BINARY(16) NOT NULL,
  session_id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  -- A copy that the foreign key keeps current, so that a member's year is one index range.
  session_date DATE NOT NULL,
  PRIMARY KEY (department_id, session_id, member_id),
  KEY training_attendees_by_member (department_id, member_id, session_date, session_id),
  FOREIGN KEY (department_id, session_date, session_id)
    REFERENCES training_sessions (department_id, date, id) ON UPDATE CASCADE ON DELETE CASCADE,
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- Yearly targets that a department has edited. A category without a row has its default.
CREATE TABLE training_targets (
  department_id BINARY(16) NOT NULL,
  category ENUM('company', 'facility', 'officer', 'driver', 'hazmat', 'ems', 'other') NOT NULL,
  hours DECIMAL(6, 2) NOT NULL,
  PRIMARY KEY (department_id, category),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- Whether the officer and driver targets apply to a member. Without a row, neither does.
CREATE TABLE training_designations (
  department_id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  is_officer BOOLEAN NOT NULL,
  is_driver BOOLEAN NOT NULL,
  PRIMARY KEY (department_id, member_id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
