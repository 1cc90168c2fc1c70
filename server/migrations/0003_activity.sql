CREATE TABLE activity_entries (
  department_id BINARY(16) NOT NULL,
  at DATETIME(6) NOT NULL,
  id BINARY(16) NOT NULL,
  actor_id BINARY(16) NOT NULL,
  action VARCHAR(48) NOT NULL,
  entity_type VARCHAR(32) NOT NULL,
  entity_id BINARY(16) NOT NULL,
  -- The record's name or number at the time, so the entry outlives a rename or a deletion.
  entity_label VARCHAR(254) NOT NULL,
  -- A second record that the action involves, such as the member whose status a dispatcher set.
  subject_label VARCHAR(254),
  PRIMARY KEY (department_id, at, id),
  KEY activity_by_actor (department_id, actor_id, at, id),
  KEY activity_by_entity_type (department_id, entity_type, at, id),
  KEY activity_by_actor_and_entity_type (department_id, actor_id, entity_type, at, id),
  KEY activity_by_entity (department_id, entity_id, entity_type, actor_id),
  FOREIGN KEY (department_id, actor_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- The text of a station log note. Its activity entry has entity_id = id and at = created_at.
CREATE TABLE activity_notes (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  note MEDIUMTEXT NOT NULL,
  created_at DATETIME(6) NOT NULL,
  PRIMARY KEY (department_id, id),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
