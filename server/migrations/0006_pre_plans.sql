-- The occupancy's row lock guards its pre-plan.
CREATE TABLE pre_plans (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  occupancy_id BINARY(16) NOT NULL,
  version INT UNSIGNED NOT NULL DEFAULT 1,
  hazards MEDIUMTEXT NOT NULL,
  hydrant_note VARCHAR(200) NOT NULL,
  access_notes MEDIUMTEXT NOT NULL,
  contact_role VARCHAR(200) NOT NULL,
  contact_phone VARCHAR(200),
  nfpa_rating JSON,
  updated_at DATETIME(6) NOT NULL,
  updated_by BINARY(16) NOT NULL,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY pre_plans_by_occupancy (department_id, occupancy_id),
  FOREIGN KEY (department_id, occupancy_id) REFERENCES occupancies (department_id, id),
  FOREIGN KEY (department_id, updated_by) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE pre_plan_change_sequences (
  department_id BINARY(16) NOT NULL,
  last_sequence BIGINT UNSIGNED NOT NULL,
  PRIMARY KEY (department_id),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- The latest change of each occupancy that has or had a pre-plan.
CREATE TABLE pre_plan_changes (
  department_id BINARY(16) NOT NULL,
  occupancy_id BINARY(16) NOT NULL,
  change_sequence BIGINT UNSIGNED NOT NULL,
  PRIMARY KEY (department_id, occupancy_id),
  KEY pre_plan_changes_by_sequence (department_id, change_sequence),
  FOREIGN KEY (department_id, occupancy_id) REFERENCES occupancies (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
