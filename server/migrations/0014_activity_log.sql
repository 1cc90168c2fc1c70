ALTER TABLE activity_entries
  ADD KEY activity_by_actor_and_entity_type (department_id, actor_id, entity_type, at, id),
  ADD KEY activity_by_entity (department_id, entity_id, entity_type, actor_id);

-- The text of a station log note. Its activity entry has entity_id = id and at = created_at.
CREATE TABLE activity_notes (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  note MEDIUMTEXT NOT NULL,
  created_at DATETIME(6) NOT NULL,
  PRIMARY KEY (department_id, id),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
