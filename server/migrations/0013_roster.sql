ALTER TABLE members
  -- The contact address of a member without an account. Otherwise users.email applies.
  ADD COLUMN email VARCHAR(254) COLLATE utf8mb4_bin;

ALTER TABLE invites
  -- The record that the invite links to an account; after redemption, the member that it admitted.
  ADD COLUMN member_id BINARY(16),
  ADD COLUMN revoked_at DATETIME(6),
  ADD KEY pending_invites_by_time (department_id, used_at, revoked_at, created_at, id),
  ADD FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id);
