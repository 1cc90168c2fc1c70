-- InnoDB already stores incident_id in this index, but MySQL orders by it only once it is named.
ALTER TABLE responder_statuses
  DROP KEY responder_statuses_by_member,
  ADD KEY responder_statuses_by_member (department_id, member_id, occurred_at, incident_id);
