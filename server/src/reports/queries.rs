//! Queries that read one report.

use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::access::can_read_report;
use super::models::{
    Report, ReportApparatus, ReportContent, ReportIncident, ReportMember, ReportReview,
    ReportStatus, ReportSummary,
};
use super::revisions::get_revision;
use crate::http::{ApiError, ApiResult};
use crate::incidents::models::IncidentType;
use crate::incidents::numbering::IncidentNumber;
use crate::media::references::{MediaOwner, MediaOwnerType, list_media_keys};
use crate::members::CurrentMember;
use crate::neris::record::apply_neris_settings;
use crate::neris::section::NerisSection;

/// Returns the report to one of its readers. An approved report comes from its newest revision,
/// so a later change to a member, a unit or the incident does not alter it.
pub async fn get_readable_report(
    connection: &mut MySqlConnection,
    reader: &CurrentMember,
    id: Uuid,
) -> ApiResult<Report> {
    let report = get_current_report(connection, reader.department_id, id).await?;
    report.require_reader(reader)?;
    if report.status == ReportStatus::Approved {
        return get_revision(connection, reader.department_id, id, report.revision_count).await;
    }
    Ok(report)
}

/// Returns the report with the current details of its incident, members and units.
pub(super) async fn get_current_report(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Report> {
    let row = sqlx::query!(
        "SELECT incident_id, author_id, report_status AS `status: ReportStatus`, version,
                narrative, actions_taken, reports.dispatched_at, reports.en_route_at,
                reports.on_scene_at, reports.cleared_at, property_loss, injuries, submitted_at,
                review_comment, returned_by, returned_at, approved_by, approved_at,
                amendment_reason, revision_count, reports.updated_at,
                number_year, number_sequence, external_number, type AS `type: IncidentType`,
                address, lat, lng, opened_at, closed_at, voided_at,
                neris AS `neris: Json<NerisSection>`
         FROM reports
         JOIN incidents
           ON incidents.department_id = reports.department_id AND incidents.id = incident_id
         WHERE reports.department_id = ? AND reports.id = ?",
        department_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("report", id))?;

    let apparatus = list_report_apparatus(connection, department_id, id, row.incident_id).await?;
    let personnel = list_report_personnel(connection, department_id, id).await?;
    let photo_owner = MediaOwner::new(MediaOwnerType::Report, id);
    let reviewer = match row.approved_by.or(row.returned_by) {
        Some(member_id) => Some(get_report_member(connection, department_id, member_id).await?),
        None => None,
    };

    let report = Report {
        id,
        incident_id: row.incident_id,
        incident: ReportIncident {
            number: IncidentNumber::new(row.number_year, row.number_sequence).to_string(),
            external_number: row.external_number,
            r#type: row.r#type,
            address: row.address,
            lat: row.lat,
            lng: row.lng,
            opened_at: row.opened_at,
            closed_at: row.closed_at,
            voided_at: row.voided_at,
        },
        author_id: row.author_id,
        author: get_report_member(connection, department_id, row.author_id).await?,
        status: row.status,
        version: row.version,
        content: ReportContent {
            narrative: row.narrative,
            actions_taken: row.actions_taken,
            dispatched_at: row.dispatched_at,
            en_route_at: row.en_route_at,
            on_scene_at: row.on_scene_at,
            cleared_at: row.cleared_at,
            apparatus_ids: apparatus.iter().map(|apparatus| apparatus.id).collect(),
            personnel_ids: personnel.iter().map(|member| member.id).collect(),
            property_loss: row.property_loss,
            injuries: row.injuries,
            photo_keys: list_media_keys(connection, department_id, photo_owner).await?,
            neris: row.neris.map(|Json(section)| section),
        },
        apparatus,
        personnel,
        submitted_at: row.submitted_at,
        review: ReportReview {
            review_comment: row.review_comment,
            returned_by: row.returned_by,
            returned_at: row.returned_at,
            approved_by: row.approved_by,
            approved_at: row.approved_at,
        },
        reviewer,
        amendment_reason: row.amendment_reason,
        revision_count: row.revision_count,
        neris_checklist: None,
        neris_prefill: None,
        updated_at: row.updated_at,
    };
    Ok(apply_neris_settings(connection, department_id, report).await?)
}

async fn get_report_member(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<ReportMember> {
    sqlx::query_as!(
        ReportMember,
        "SELECT id, name, rank_title AS `rank` FROM members WHERE department_id = ? AND id = ?",
        department_id,
        member_id,
    )
    .fetch_one(connection)
    .await
}

async fn list_report_personnel(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    report_id: Uuid,
) -> sqlx::Result<Vec<ReportMember>> {
    sqlx::query_as!(
        ReportMember,
        "SELECT id, name, rank_title AS `rank`
         FROM report_personnel AS listed
         STRAIGHT_JOIN members ON members.department_id = listed.department_id AND id = member_id
         WHERE listed.department_id = ? AND report_id = ?
         ORDER BY name, id",
        department_id,
        report_id,
    )
    .fetch_all(connection)
    .await
}

async fn list_report_apparatus(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    report_id: Uuid,
    incident_id: Uuid,
) -> sqlx::Result<Vec<ReportApparatus>> {
    sqlx::query_as!(
        ReportApparatus,
        "SELECT id, unit_number, kind, dispatched_at, en_route_at, on_scene_at, cleared_at
         FROM report_apparatus AS listed
         STRAIGHT_JOIN apparatus
           ON apparatus.department_id = listed.department_id AND id = listed.apparatus_id
         LEFT JOIN incident_apparatus AS assigned
           ON assigned.department_id = listed.department_id AND assigned.incident_id = ?
          AND assigned.apparatus_id = listed.apparatus_id
         WHERE listed.department_id = ? AND report_id = ?
         ORDER BY sort_key, id",
        incident_id,
        department_id,
        report_id,
    )
    .fetch_all(connection)
    .await
}

pub(super) async fn find_incident_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    report_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT incident_id FROM reports WHERE department_id = ? AND id = ?",
        department_id,
        report_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_report_summary(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    incident_id: Uuid,
) -> sqlx::Result<Option<ReportSummary>> {
    sqlx::query!(
        "SELECT reports.id, author_id, author.name AS author_name, listed.member_id AS `listed_id?`
         FROM reports
         JOIN members AS author
           ON author.department_id = reports.department_id AND author.id = author_id
         LEFT JOIN report_personnel AS listed
           ON listed.department_id = reports.department_id AND listed.report_id = reports.id
          AND listed.member_id = ?
         WHERE reports.department_id = ? AND incident_id = ?",
        viewer.id,
        viewer.department_id,
        incident_id,
    )
    .map(|row| ReportSummary {
        id: row.id,
        author_id: row.author_id,
        author_name: row.author_name,
        is_readable: can_read_report(viewer, row.author_id, row.listed_id.is_some()),
    })
    .fetch_optional(connection)
    .await
}
