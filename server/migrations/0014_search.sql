-- The terms of one incident, each with a space before and after it.
CREATE TABLE search_documents (
  department_id BINARY(16) NOT NULL,
  opened_at DATETIME(6) NOT NULL,
  number_sequence INT UNSIGNED NOT NULL,
  number_year SMALLINT NOT NULL,
  incident_id BINARY(16) NOT NULL,
  terms MEDIUMBLOB NOT NULL,
  PRIMARY KEY (department_id, opened_at, number_sequence, number_year),
  KEY search_documents_by_incident (department_id, incident_id),
  -- No cascade: the document is the only record of which postings to delete with it.
  FOREIGN KEY (department_id, incident_id) REFERENCES incidents (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- The inverted index of search_documents. time_bucket precedes term in the key, so the newest
-- matches of a prefix are one short range, however many terms begin with it.
CREATE TABLE search_postings (
  department_id BINARY(16) NOT NULL,
  time_bucket SMALLINT NOT NULL,
  -- Ends with a space, so a prefix that ends with a space matches exactly one term.
  term VARBINARY(100) NOT NULL,
  opened_at DATETIME(6) NOT NULL,
  number_sequence INT UNSIGNED NOT NULL,
  number_year SMALLINT NOT NULL,
  PRIMARY KEY (department_id, time_bucket, term, opened_at, number_sequence, number_year)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
