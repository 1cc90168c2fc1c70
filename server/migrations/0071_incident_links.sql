ALTER TABLE incidents
  ADD station_id BINARY(16),
  ADD occupancy_id BINARY(16),
  -- Derived from address on every write, as occupancies.building_key is.
  ADD building_key VARCHAR(400) NOT NULL DEFAULT '',
  ADD KEY incidents_by_station (department_id, station_id, opened_at, number_sequence, voided_at),
  ADD KEY incidents_by_occupancy (department_id, occupancy_id, opened_at, number_sequence),
  ADD KEY incidents_by_building
    (department_id, building_key, occupancy_id, opened_at, number_sequence),
  ADD FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id),
  ADD FOREIGN KEY (department_id, occupancy_id) REFERENCES occupancies (department_id, id);
