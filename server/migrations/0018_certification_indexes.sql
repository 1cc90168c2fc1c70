-- Covers the list and the suggestions, so that a search reads no table rows.
ALTER TABLE certifications
  DROP KEY certifications_by_expiry,
  ADD KEY certifications_by_expiry
    (department_id, superseded_by_id, expiry_sort_date, id, member_id, expires_on, name, issuer);

-- Orders the list that includes the superseded certifications.
ALTER TABLE certifications
  ADD KEY certifications_with_history (department_id, expiry_sort_date, id);

ALTER TABLE certifications DROP KEY certifications_by_name, DROP KEY certifications_by_issuer;
