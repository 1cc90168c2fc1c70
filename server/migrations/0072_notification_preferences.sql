-- A member without a row has the defaults.
CREATE TABLE notification_preferences (
  department_id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  email_on_new_incident BOOLEAN NOT NULL,
  PRIMARY KEY (department_id, member_id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
