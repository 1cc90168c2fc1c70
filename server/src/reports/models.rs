use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{Decode, Encode};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::impl_text_column;
use crate::incidents::models::IncidentType;
use crate::neris::models::{NerisChecklistItem, NerisPrefill};
use crate::neris::section::NerisSection;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ReportStatus {
    None,
    Draft,
    Submitted,
    Approved,
    Returned,
}
impl_text_column!(ReportStatus);

// Revisions store this type as JSON, so a new field in it must deserialize when it is absent.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub id: Uuid,
    pub incident_id: Uuid,
    pub incident: ReportIncident,
    pub author_id: Uuid,
    pub author: ReportMember,
    pub status: ReportStatus,
    /// Increases with every change of content, status or author.
    pub version: u32,
    #[serde(flatten)]
    pub content: ReportContent,
    /// The units of `apparatusIds`, by unit number.
    pub apparatus: Vec<ReportApparatus>,
    /// The members of `personnelIds`, by name.
    pub personnel: Vec<ReportMember>,
    /// Null while the report is a draft or returned.
    #[schema(required)]
    pub submitted_at: Option<DateTime<Utc>>,
    #[serde(flatten)]
    pub review: ReportReview,
    /// The member of `approvedBy` or `returnedBy`, whichever is set.
    #[schema(required)]
    pub reviewer: Option<ReportMember>,
    /// The reason for the latest amendment.
    #[schema(required)]
    pub amendment_reason: Option<String>,
    /// The number of approvals so far, which is the number of the newest revision.
    pub revision_count: u32,
    /// What the saved NERIS section still needs, in the order of its fields. An item blocks only
    /// the export. Empty when the section is complete, and null while NERIS is disabled.
    #[schema(required)]
    pub neris_checklist: Option<Vec<NerisChecklistItem>>,
    /// Null while NERIS is disabled.
    #[schema(required)]
    pub neris_prefill: Option<NerisPrefill>,
    pub updated_at: DateTime<Utc>,
}

/// The fields that the author writes.
#[derive(Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportContent {
    pub narrative: String,
    pub actions_taken: String,
    #[schema(required)]
    pub dispatched_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub en_route_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub on_scene_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub cleared_at: Option<DateTime<Utc>>,
    pub apparatus_ids: BTreeSet<Uuid>,
    pub personnel_ids: BTreeSet<Uuid>,
    /// Null means unknown.
    #[schema(required)]
    pub property_loss: Option<Decimal>,
    pub injuries: i32,
    pub photo_keys: Vec<Uuid>,
    /// Null until a section is saved.
    #[schema(required)]
    pub neris: Option<NerisSection>,
}

/// The latest review. A return stays until the next review, and an approval until an amendment.
#[derive(Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportReview {
    #[schema(required)]
    pub review_comment: Option<String>,
    #[schema(required)]
    pub returned_by: Option<Uuid>,
    #[schema(required)]
    pub returned_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub approved_by: Option<Uuid>,
    #[schema(required)]
    pub approved_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportIncident {
    pub number: String,
    #[schema(required)]
    pub external_number: Option<String>,
    pub r#type: IncidentType,
    pub address: String,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    pub opened_at: DateTime<Utc>,
    #[schema(required)]
    pub closed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub voided_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportMember {
    pub id: Uuid,
    pub name: String,
    pub rank: String,
}

/// A unit on a report. Its times are those of its assignment to the incident, if it has one.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportApparatus {
    pub id: Uuid,
    pub unit_number: String,
    pub kind: String,
    #[schema(required)]
    pub dispatched_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub en_route_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub on_scene_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub cleared_at: Option<DateTime<Utc>>,
}

/// What every member may know about an incident's report.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportSummary {
    pub id: Uuid,
    pub author_id: Uuid,
    pub author_name: String,
    /// Whether the requesting member may read the report's contents.
    pub is_readable: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportListItem {
    pub id: Uuid,
    pub incident_id: Uuid,
    pub incident_number: String,
    pub incident_type: IncidentType,
    pub incident_address: String,
    pub incident_opened_at: DateTime<Utc>,
    pub author_id: Uuid,
    pub author_name: String,
    pub status: ReportStatus,
    /// The first 200 characters of the comment that the report was last returned with.
    #[schema(required)]
    pub review_comment: Option<String>,
    /// Whether the report has been approved before.
    pub is_amendment: bool,
    #[schema(required)]
    pub submitted_at: Option<DateTime<Utc>>,
    pub updated_at: DateTime<Utc>,
}

/// The lengths of the report lists. Counting stops at 100, which means "100 or more".
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportCounts {
    /// The member's own drafts and returned reports.
    pub draft_count: usize,
    /// Those of all other members. Always 0 for a member who may not review reports.
    pub other_draft_count: usize,
    /// Always 0 for a member who may not review reports.
    pub awaiting_review_count: usize,
    pub unreported_incident_count: usize,
}

/// One approval of a report.
// It deserializes from the stored `Report`.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportRevision {
    /// Starts at 1.
    #[serde(alias = "revisionCount")]
    pub number: u32,
    pub author: ReportMember,
    /// The member who approved the revision.
    pub reviewer: ReportMember,
    pub approved_at: DateTime<Utc>,
    /// Null for the first revision.
    #[schema(required)]
    pub amendment_reason: Option<String>,
}
