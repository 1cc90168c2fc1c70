-- The three settings are all NULL while NERIS is disabled.
ALTER TABLE departments
  ADD neris_id CHAR(10),
  ADD neris_default_city VARCHAR(200),
  ADD neris_default_state CHAR(2);

-- The NERIS section as JSON.
ALTER TABLE reports ADD neris MEDIUMTEXT;
