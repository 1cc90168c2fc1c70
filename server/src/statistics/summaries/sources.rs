//! Reads the records from which summaries are derived.

use std::collections::{BTreeMap, HashMap};

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::apparatus::assignments::models::{ApparatusTimes, AssignedApparatus};
use crate::apparatus::assignments::queries::group_assigned_apparatus;
use crate::database::encode_id_list;
use crate::incidents::models::{IncidentDetail, IncidentStatus, IncidentType};
use crate::incidents::numbering::IncidentNumber;
use crate::reports::models::ReportStatus;
use crate::responders::models::ResponderState;
use crate::statistics::summary_columns::decode_ids;

pub struct SummarySource {
    pub id: Uuid,
    pub number: IncidentNumber,
    pub opened_at: DateTime<Utc>,
    pub r#type: IncidentType,
    pub status: IncidentStatus,
    pub station_id: Option<Uuid>,
    pub is_voided: bool,
    pub is_imported: bool,
    /// By apparatus id.
    pub assignments: BTreeMap<Uuid, ApparatusTimes>,
    pub timeline: Vec<TimelineEntry>,
    pub report: Option<FiledReport>,
}

pub struct TimelineEntry {
    pub member_id: Uuid,
    pub state: ResponderState,
    pub occurred_at: DateTime<Utc>,
}

/// A submitted or approved report.
pub struct FiledReport {
    pub times: ApparatusTimes,
    pub property_loss: Option<Decimal>,
    pub injuries: i32,
    pub personnel_ids: Vec<Uuid>,
    pub apparatus_ids: Vec<Uuid>,
}

pub(super) async fn list_sources(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<SummarySource>> {
    let mut apparatus = group_assigned_apparatus(connection, department_id, ids).await?;
    let mut timelines = group_timeline_entries(connection, department_id, ids).await?;
    let mut reports = find_filed_reports(connection, department_id, ids).await?;
    sqlx::query!(
        "SELECT incidents.id, number_year, number_sequence, opened_at, type AS `type: IncidentType`,
                status AS `status: IncidentStatus`, station_id, voided_at, is_imported
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN incidents FORCE INDEX (PRIMARY)
           ON department_id = ? AND incidents.id = UNHEX(ids.id)",
        encode_id_list(ids),
        department_id,
    )
    .map(|row| SummarySource {
        id: row.id,
        number: IncidentNumber::new(row.number_year, row.number_sequence),
        opened_at: row.opened_at,
        r#type: row.r#type,
        status: row.status,
        station_id: row.station_id,
        is_voided: row.voided_at.is_some(),
        is_imported: row.is_imported,
        assignments: collect_assignments(&apparatus.remove(&row.id).unwrap_or_default()),
        timeline: timelines.remove(&row.id).unwrap_or_default(),
        report: reports.remove(&row.id),
    })
    .fetch_all(connection)
    .await
}

/// Reads only what `detail` lacks, which is a filed report.
pub(super) async fn build_source(
    connection: &mut MySqlConnection,
    number: IncidentNumber,
    IncidentDetail { incident, timeline, .. }: &IncidentDetail,
) -> sqlx::Result<SummarySource> {
    let id = incident.id;
    let report = match incident.report_status {
        ReportStatus::Submitted | ReportStatus::Approved => {
            find_filed_reports(connection, incident.department_id, &[id]).await?.remove(&id)
        }
        _ => None,
    };
    let timeline = timeline.iter().map(|entry| TimelineEntry {
        member_id: entry.member_id,
        state: entry.state,
        occurred_at: entry.occurred_at,
    });
    Ok(SummarySource {
        id,
        number,
        opened_at: incident.opened_at,
        r#type: incident.r#type,
        status: incident.status,
        station_id: incident.station_id,
        is_voided: incident.voided_at.is_some(),
        is_imported: incident.is_imported,
        assignments: collect_assignments(&incident.apparatus),
        timeline: timeline.collect(),
        report,
    })
}

fn collect_assignments(apparatus: &[AssignedApparatus]) -> BTreeMap<Uuid, ApparatusTimes> {
    apparatus.iter().map(|unit| (unit.id, unit.times)).collect()
}

async fn group_timeline_entries(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<TimelineEntry>>> {
    let rows = sqlx::query!(
        "SELECT incident_id, member_id, state AS `state: ResponderState`, occurred_at
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN responder_statuses FORCE INDEX (PRIMARY)
           ON department_id = ? AND incident_id = UNHEX(ids.id)",
        encode_id_list(incident_ids),
        department_id,
    )
    .fetch_all(connection)
    .await?;

    let mut groups: HashMap<_, Vec<_>> = HashMap::new();
    for row in rows {
        groups.entry(row.incident_id).or_default().push(TimelineEntry {
            member_id: row.member_id,
            state: row.state,
            occurred_at: row.occurred_at,
        });
    }
    Ok(groups)
}

/// Returns the reports by incident id.
async fn find_filed_reports(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    incident_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, FiledReport>> {
    let reports = sqlx::query!(
        "SELECT incident_id AS `incident_id!`, dispatched_at, en_route_at, on_scene_at, cleared_at,
                property_loss, injuries AS `injuries!`,
                (SELECT GROUP_CONCAT(member_id SEPARATOR '')
                 FROM report_personnel AS listed FORCE INDEX (PRIMARY)
                 WHERE listed.department_id = reports.department_id AND report_id = reports.id)
                  AS `personnel_ids: Vec<u8>`,
                (SELECT GROUP_CONCAT(apparatus_id SEPARATOR '')
                 FROM report_apparatus AS listed FORCE INDEX (PRIMARY)
                 WHERE listed.department_id = reports.department_id AND report_id = reports.id)
                  AS `apparatus_ids: Vec<u8>`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN reports FORCE INDEX (reports_by_incident)
           ON department_id = ? AND incident_id = UNHEX(ids.id)
         WHERE submitted_at IS NOT NULL",
        encode_id_list(incident_ids),
        department_id,
    )
    .map(|row| {
        let report = FiledReport {
            times: ApparatusTimes {
                dispatched_at: row.dispatched_at,
                en_route_at: row.en_route_at,
                on_scene_at: row.on_scene_at,
                cleared_at: row.cleared_at,
            },
            property_loss: row.property_loss,
            injuries: row.injuries,
            personnel_ids: decode_ids(&row.personnel_ids.unwrap_or_default()).collect(),
            apparatus_ids: decode_ids(&row.apparatus_ids.unwrap_or_default()).collect(),
        };
        (row.incident_id, report)
    })
    .fetch_all(connection)
    .await?;
    Ok(reports.into_iter().collect())
}
