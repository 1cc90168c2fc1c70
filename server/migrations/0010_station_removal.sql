ALTER TABLE stations
  ADD COLUMN removed_at DATETIME(6),
  -- NULL once the station is removed, so that the unique key allows its name to be reused.
  ADD COLUMN listed_name VARCHAR(200) AS (IF(removed_at IS NULL, name, NULL)) STORED,
  ADD UNIQUE KEY stations_by_name (department_id, listed_name);
