-- One row per incident, derived from it and its child rows under the incident's row lock. The rows
-- are stored in time order, so the statistics of a date range are one sequential read.
CREATE TABLE incident_summaries (
  department_id BINARY(16) NOT NULL,
  opened_at DATETIME(6) NOT NULL,
  number_sequence INT UNSIGNED NOT NULL,
  number_year SMALLINT NOT NULL,
  incident_id BINARY(16) NOT NULL,
  type ENUM('fire', 'ems', 'rescue', 'hazmat', 'service', 'other') NOT NULL,
  status ENUM('open', 'active', 'closed') NOT NULL,
  station_id BINARY(16),
  is_voided BOOLEAN NOT NULL,
  dispatched_at DATETIME(6) NOT NULL,
  en_route_at DATETIME(6),
  on_scene_at DATETIME(6),
  cleared_at DATETIME(6),
  -- The times can come from different sources. A pair that is out of order has no duration.
  turnout_seconds BIGINT AS
    (IF(en_route_at >= dispatched_at, TIMESTAMPDIFF(SECOND, dispatched_at, en_route_at), NULL))
    STORED,
  travel_seconds BIGINT AS
    (IF(on_scene_at >= en_route_at, TIMESTAMPDIFF(SECOND, en_route_at, on_scene_at), NULL))
    STORED,
  response_seconds BIGINT AS
    (IF(on_scene_at >= dispatched_at, TIMESTAMPDIFF(SECOND, dispatched_at, on_scene_at), NULL))
    STORED,
  property_loss DECIMAL(14, 2),
  -- NULL exactly when the incident has no submitted or approved report.
  injuries INT,
  -- Concatenated 16-byte member ids. NULL for an imported incident.
  attendee_ids MEDIUMBLOB,
  -- Concatenated 20-byte records: an apparatus id, then its committed seconds, big-endian.
  apparatus_records MEDIUMBLOB NOT NULL,
  -- Every write adds 1. The search index subtracts the writes that it has indexed.
  unindexed_change_count INT UNSIGNED NOT NULL DEFAULT 1,
  is_pending BOOLEAN AS (unindexed_change_count > 0) STORED,
  PRIMARY KEY (department_id, opened_at, number_sequence, number_year),
  KEY incident_summaries_by_pending (is_pending, department_id, opened_at, number_sequence),
  -- Not unique: a uniqueness check locks the adjacent entries, so concurrent edits would deadlock.
  KEY incident_summaries_by_incident (department_id, incident_id),
  FOREIGN KEY (department_id, incident_id) REFERENCES incidents (department_id, id)
    ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- A department without a row has the default goal.
CREATE TABLE response_goals (
  department_id BINARY(16) NOT NULL,
  response_seconds INT UNSIGNED NOT NULL,
  target_percent INT UNSIGNED NOT NULL,
  PRIMARY KEY (department_id),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
