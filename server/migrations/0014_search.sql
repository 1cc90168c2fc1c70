-- A transaction locks this row before it changes the department's segments.
CREATE TABLE search_indexes (
  department_id BINARY(16) NOT NULL,
  PRIMARY KEY (department_id),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- An immutable inverted index of the incidents from its start key up to the next segment's.
CREATE TABLE search_segments (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  start_opened_at DATETIME(6) NOT NULL,
  start_sequence INT UNSIGNED NOT NULL,
  document_count SMALLINT UNSIGNED NOT NULL,
  -- The last term of each block, concatenated in order.
  last_terms MEDIUMBLOB NOT NULL,
  -- The 12-byte sort key of each incident, in order. A posting is an index into this array.
  sort_keys MEDIUMBLOB NOT NULL,
  PRIMARY KEY (department_id, id),
  FOREIGN KEY (department_id) REFERENCES search_indexes (department_id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- A run of a segment's sorted terms, each with its postings.
CREATE TABLE search_blocks (
  department_id BINARY(16) NOT NULL,
  segment_id BINARY(16) NOT NULL,
  block_index INT UNSIGNED NOT NULL,
  content MEDIUMBLOB NOT NULL,
  PRIMARY KEY (department_id, segment_id, block_index),
  FOREIGN KEY (department_id, segment_id) REFERENCES search_segments (department_id, id)
    ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
