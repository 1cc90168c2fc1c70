use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::section::NerisLocation;

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisSettings {
    /// `FD` and eight digits.
    pub neris_id: String,
    pub default_city: String,
    /// A code of the list `states`.
    pub default_state: String,
}

/// Values for the NERIS section that come from the incident and the department's settings.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisPrefill {
    /// The incident's address in parts. It is exported while `neris.location` is null.
    pub location: NerisLocation,
    /// The time to propose for both `callReceivedAt` and `callAnsweredAt`: the incident's
    /// `openedAt`, or an earlier dispatch time. It is never exported unconfirmed.
    pub proposed_call_time: DateTime<Utc>,
}

/// One missing or inconsistent answer.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct NerisChecklistItem {
    /// The path inside `neris`, such as `structureFire.cause` or `aids[0].nerisId`.
    pub field: String,
    pub code: NerisChecklistCode,
}

/// - `required`: there is no answer.
/// - `unknown_code`: the code is not in the field's list.
/// - `duplicate`: a list repeats a code, or an earlier aid entry has this `nerisId`.
/// - `too_many`: there are more than `maxIncidentTypes`.
/// - `exclusive_code`: a list has one of `exclusiveCodes` and another code.
/// - `conflicts_with_actions`: there are both `actions` and a `noActionReason`.
/// - `out_of_order`: the order must be received, answered, created.
/// - `invalid_format`: a NERIS ID or a postal code is malformed.
/// - `own_department`: an aid entry names the reporting department.
/// - `negative`: the number is below 0.
/// - `fewer_than_injuries`: a fire has fewer injured `casualties` than the report's `injuries`.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NerisChecklistCode {
    Required,
    UnknownCode,
    Duplicate,
    TooMany,
    ExclusiveCode,
    ConflictsWithActions,
    OutOfOrder,
    InvalidFormat,
    OwnDepartment,
    Negative,
    FewerThanInjuries,
}

/// What the export of a date range would hold.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisExportPreview {
    pub exported_count: usize,
    pub omitted_count: usize,
    /// The earliest 100 omissions. The ZIP file lists all of them.
    pub omissions: Vec<NerisOmission>,
}

/// An incident that an export leaves out.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NerisOmission {
    pub incident_id: Uuid,
    pub incident_number: String,
    pub incident_address: String,
    pub incident_opened_at: DateTime<Utc>,
    #[schema(required)]
    pub report_id: Option<Uuid>,
    pub reason: NerisOmissionReason,
    /// Empty unless `reason` is `incomplete`.
    pub checklist: Vec<NerisChecklistItem>,
}

/// `not_approved` includes a report that is being amended.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NerisOmissionReason {
    Voided,
    NoReport,
    NotApproved,
    Incomplete,
}
