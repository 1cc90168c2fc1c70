-- Moves the times of the department @department_id from the seeding to when each event happened.
-- The summaries and the search index hold none of these times.

-- The department, its members, fleet and occupancies precede the incidents that were not imported.
SELECT MIN(created_at), TIMESTAMPDIFF(DAY, MIN(opened_at), MIN(created_at)) + 1
INTO @setup_ended_at, @setup_age_days
FROM incidents WHERE department_id = @department_id AND NOT is_imported;

UPDATE members SET joined_at = joined_at - INTERVAL @setup_age_days DAY
WHERE department_id = @department_id AND joined_at < @setup_ended_at;

UPDATE activity_entries SET at = at - INTERVAL @setup_age_days DAY
WHERE department_id = @department_id AND at < @setup_ended_at
  AND (entity_type IN ('station', 'member', 'invite')
       OR action IN ('department_created', 'apparatus_created', 'equipment_added',
                     'occupancy_created'));

UPDATE responder_statuses SET changed_at = occurred_at WHERE department_id = @department_id;

UPDATE incidents
SET created_at = opened_at,
    closed_at = IF(closed_at IS NULL, NULL, (
      SELECT MAX(occurred_at) + INTERVAL 2 MINUTE FROM responder_statuses
      WHERE department_id = @department_id AND incident_id = incidents.id))
WHERE department_id = @department_id AND NOT is_imported;

UPDATE incident_apparatus SET assigned_at = dispatched_at WHERE department_id = @department_id;

UPDATE activity_entries entry
JOIN incidents incident ON incident.department_id = @department_id AND incident.id = entry.entity_id
LEFT JOIN responder_statuses responder_status
  ON responder_status.department_id = @department_id AND responder_status.incident_id = incident.id
  AND responder_status.member_id = entry.actor_id
  AND entry.action = CONCAT('responder_', responder_status.state)
SET entry.at = IF(entry.action = 'incident_closed', incident.closed_at,
                  COALESCE(responder_status.occurred_at, incident.opened_at))
WHERE entry.department_id = @department_id;

-- A report's entries follow the close of its incident, at equal intervals.
SET @report_interval_minutes = 25;

CREATE TEMPORARY TABLE report_entries
SELECT entry.id, report.id AS report_id, entry.action,
       ROW_NUMBER() OVER (PARTITION BY report.id, entry.action ORDER BY entry.at) AS action_number,
       incident.closed_at AS incident_closed_at,
       incident.closed_at + INTERVAL @report_interval_minutes
         * ROW_NUMBER() OVER (PARTITION BY report.id ORDER BY entry.at) MINUTE AS at
FROM activity_entries entry
JOIN reports report ON report.department_id = @department_id AND report.id = entry.entity_id
JOIN incidents incident ON incident.department_id = @department_id AND incident.id = report.incident_id
WHERE entry.department_id = @department_id;

UPDATE activity_entries JOIN report_entries USING (id)
SET activity_entries.at = report_entries.at
WHERE department_id = @department_id;

UPDATE reports
JOIN (SELECT report_id, MAX(at) AS last_entry_at,
             MAX(IF(action = 'report_submitted', at, NULL)) AS last_submitted_at
      FROM report_entries GROUP BY report_id) times ON times.report_id = reports.id
SET updated_at = last_entry_at,
    submitted_at = IF(submitted_at IS NULL, NULL, last_submitted_at),
    returned_at = IF(returned_at IS NULL, NULL, last_entry_at),
    approved_at = IF(approved_at IS NULL, NULL, last_entry_at)
WHERE department_id = @department_id;

SET @rfc3339 = '%Y-%m-%dT%T.%fZ';

UPDATE report_revisions revision
JOIN report_entries approval
  ON approval.report_id = revision.report_id AND approval.action = 'report_approved'
  AND approval.action_number = revision.revision_number
SET snapshot = JSON_REPLACE(snapshot,
  '$.incident.closedAt', DATE_FORMAT(incident_closed_at, @rfc3339),
  '$.submittedAt', DATE_FORMAT(at - INTERVAL @report_interval_minutes MINUTE, @rfc3339),
  '$.approvedAt', DATE_FORMAT(at, @rfc3339),
  '$.updatedAt', DATE_FORMAT(at, @rfc3339))
WHERE department_id = @department_id;
