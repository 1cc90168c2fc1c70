use sqlx::MySqlConnection;
use uuid::Uuid;

use super::list_queries::IncidentKey;
use super::models::{Incident, IncidentDetail, IncidentStatus, IncidentType};
use super::row::IncidentRow;
use crate::apparatus::assignments::queries::{group_assigned_apparatus, list_assigned_apparatus};
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::members::CurrentMember;
use crate::occupancies::matching::list_pre_plan_summaries;
use crate::reports::models::ReportStatus;
use crate::reports::queries::find_report_summary;
use crate::responders::models::ResponderState;
use crate::responders::queries::list_timeline;
use crate::responders::timeline::Timeline;

/// Returns the incidents with `ids`, in that order, as `viewer` sees them.
pub async fn list_incidents_by_id(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Incident>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut apparatus = group_assigned_apparatus(connection, viewer.department_id, ids).await?;
    // `own_state` applies the rule of `Timeline::get_current_states` to one member.
    sqlx::query_as!(
        IncidentRow,
        "SELECT incidents.id, number_year, number_sequence, external_number,
                type AS `type: IncidentType`, address, lat, lng, building_key, notes, station_id,
                stations.name AS `station_name?`, occupancy_id, status AS `status: IncidentStatus`,
                report_status AS `report_status: ReportStatus`,
                responding_count, on_scene_count, total_responded,
                opened_at, closed_at, voided_at, created_at, created_by, is_imported,
                IF(own.is_historical, 'cleared', own.state) AS `own_state?: ResponderState`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON incidents.department_id = ? AND incidents.id = UNHEX(ids.id)
         LEFT JOIN stations FORCE INDEX (PRIMARY)
           ON stations.department_id = incidents.department_id AND stations.id = station_id
         LEFT JOIN responder_statuses AS own FORCE INDEX (PRIMARY)
           ON own.department_id = incidents.department_id AND own.incident_id = incidents.id
          AND own.timeline_index =
              (SELECT COALESCE(MAX(IF(entry.is_historical, NULL, entry.timeline_index)),
                               MAX(entry.timeline_index))
               FROM responder_statuses AS entry FORCE INDEX (PRIMARY)
               WHERE entry.department_id = incidents.department_id
                 AND entry.incident_id = incidents.id AND entry.member_id = ?)
         ORDER BY ids.list_index",
        encode_id_list(ids),
        viewer.department_id,
        viewer.id,
    )
    .map(|row| {
        let assigned_apparatus = apparatus.remove(&row.id).unwrap_or_default();
        row.into_incident(viewer.department_id, assigned_apparatus)
    })
    .fetch_all(connection)
    .await
}

/// `keys` holds at most `page.row_limit()` keys, in the order of the list.
pub async fn load_incident_page(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    keys: Vec<IncidentKey>,
    page: &PageQuery,
) -> ApiResult<Page<Incident>> {
    let keys = page.build_page(keys, |key| (key.opened_at, key.number_sequence));
    let ids: Vec<Uuid> = keys.items.iter().map(|key| key.id).collect();
    let items = list_incidents_by_id(connection, viewer, &ids).await?;
    Ok(Page { items, next_cursor: keys.next_cursor })
}

pub async fn require_incident_exists(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM incidents WHERE department_id = ? AND id = ?", department_id, id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("incident", id))?;
    Ok(())
}

/// Leaves `own_state` empty.
async fn get_incident_row(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<IncidentRow> {
    sqlx::query_as!(
        IncidentRow,
        "SELECT incidents.id, number_year, number_sequence, external_number,
                type AS `type: IncidentType`, address, lat, lng, building_key, notes, station_id,
                stations.name AS `station_name?`, occupancy_id, status AS `status: IncidentStatus`,
                report_status AS `report_status: ReportStatus`,
                responding_count, on_scene_count, total_responded,
                opened_at, closed_at, voided_at, created_at, created_by, is_imported,
                NULL AS `own_state?: ResponderState`
         FROM incidents
         LEFT JOIN stations
           ON stations.department_id = incidents.department_id AND stations.id = station_id
         WHERE incidents.department_id = ? AND incidents.id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("incident", id))
}

pub async fn get_incident_detail(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
) -> ApiResult<IncidentDetail> {
    let timeline = list_timeline(connection, viewer.department_id, id).await?;
    get_detail_with_timeline(connection, viewer, id, timeline).await
}

/// As `get_incident_detail`, for a caller that has already read the current `timeline`.
pub async fn get_detail_with_timeline(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
    timeline: Timeline,
) -> ApiResult<IncidentDetail> {
    let mut row = get_incident_row(connection, viewer.department_id, id).await?;
    row.own_state = timeline.get_current_states().get(&viewer.id).copied();
    let apparatus = list_assigned_apparatus(connection, viewer.department_id, id).await?;
    let incident = row.into_incident(viewer.department_id, apparatus);
    let report = match incident.report_status {
        ReportStatus::None => None,
        _ => find_report_summary(connection, viewer, id).await?,
    };
    let occupancies = list_pre_plan_summaries(
        connection,
        viewer.department_id,
        incident.occupancy_id,
        &incident.address,
    )
    .await?;
    Ok(IncidentDetail { incident, timeline: timeline.entries, report, occupancies })
}
