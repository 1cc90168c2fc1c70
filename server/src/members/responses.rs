//! The incidents that a member responded to.

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::CurrentMember;
use super::models::MemberResponse;
use crate::http::{ApiResult, Page, PageQuery};
use crate::incidents::queries::list_incidents_by_id;
use crate::values::Timestamp;

pub async fn list_responses(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    member_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<MemberResponse>> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    // The subquery keeps one entry per incident: the member's earliest that is not `cleared`.
    // A queued entry can follow a later one in the timeline, so it orders by `occurred_at`.
    let rows = sqlx::query!(
        "SELECT entry.incident_id, entry.occurred_at
         FROM responder_statuses AS entry FORCE INDEX (responder_statuses_by_member)
         STRAIGHT_JOIN incidents
           ON incidents.department_id = entry.department_id AND incidents.id = entry.incident_id
         WHERE entry.department_id = ? AND entry.member_id = ? AND incidents.voided_at IS NULL
           AND (? IS NULL OR entry.occurred_at < ?
                OR (entry.occurred_at = ? AND entry.incident_id < ?))
           AND entry.timeline_index =
             (SELECT other.timeline_index
              FROM responder_statuses AS other FORCE INDEX (PRIMARY)
              WHERE other.department_id = entry.department_id
                AND other.incident_id = entry.incident_id
                AND other.member_id = entry.member_id AND other.state <> 'cleared'
              ORDER BY other.occurred_at, other.timeline_index LIMIT 1)
         ORDER BY entry.occurred_at DESC, entry.incident_id DESC LIMIT ?",
        viewer.department_id,
        member_id,
        before_time,
        before_time,
        before_time,
        before_id,
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let keys = page.build_page(rows, |row| (row.occurred_at, row.incident_id));

    let ids: Vec<Uuid> = keys.items.iter().map(|key| key.incident_id).collect();
    let incidents = list_incidents_by_id(connection, viewer, &ids).await?;
    let items = std::iter::zip(keys.items, incidents)
        .map(|(key, incident)| MemberResponse { responded_at: key.occurred_at, incident })
        .collect();
    Ok(Page { items, next_cursor: keys.next_cursor })
}
