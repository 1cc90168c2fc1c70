-- The summaries of a search segment's incidents, encoded as one value. A segment can lack one.
CREATE TABLE summary_packs (
  department_id BINARY(16) NOT NULL,
  segment_id BINARY(16) NOT NULL,
  content MEDIUMBLOB NOT NULL,
  PRIMARY KEY (department_id, segment_id),
  FOREIGN KEY (department_id, segment_id) REFERENCES search_segments (department_id, id)
    ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
