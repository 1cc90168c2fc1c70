-- A department without a row has the default goal.
CREATE TABLE response_goals (
  department_id BINARY(16) NOT NULL,
  response_seconds INT UNSIGNED NOT NULL,
  target_percent INT UNSIGNED NOT NULL,
  PRIMARY KEY (department_id),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
