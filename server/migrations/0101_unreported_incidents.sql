-- Imported incidents need no report, so the list of unreported incidents must not read them.
ALTER TABLE incidents
  DROP KEY incidents_by_report_status,
  ADD KEY incidents_by_report_status
    (department_id, report_status, status, voided_at, is_imported, opened_at, number_sequence);
