use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::{Decode, Encode};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::impl_text_column;
use crate::http::{apply_change, apply_nullable_change};
use crate::values::{LongText, Money, Timestamp};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, Encode, Decode)]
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

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub id: Uuid,
    pub incident_id: Uuid,
    pub author_id: Uuid,
    pub status: ReportStatus,
    /// Increases with every change of content or status.
    pub version: u32,
    #[serde(flatten)]
    pub content: ReportContent,
    #[schema(required)]
    pub submitted_at: Option<DateTime<Utc>>,
    pub updated_at: DateTime<Utc>,
}

/// The fields that the author writes.
#[derive(Clone, Default, PartialEq, Serialize, ToSchema)]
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
    pub personnel_ids: BTreeSet<Uuid>,
    /// Null means unknown.
    #[schema(required)]
    pub property_loss: Option<Decimal>,
    pub injuries: i32,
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

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateReportRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub incident_id: Uuid,
}

/// A draft in any state of completion. An omitted field keeps its stored value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveReportRequest {
    /// The version that this content is based on.
    pub version: u32,
    #[serde(default, with = "double_option")]
    narrative: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    actions_taken: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    dispatched_at: Option<Option<Timestamp>>,
    #[serde(default, with = "double_option")]
    en_route_at: Option<Option<Timestamp>>,
    #[serde(default, with = "double_option")]
    on_scene_at: Option<Option<Timestamp>>,
    #[serde(default, with = "double_option")]
    cleared_at: Option<Option<Timestamp>>,
    personnel_ids: Option<BTreeSet<Uuid>>,
    #[serde(default, with = "double_option")]
    property_loss: Option<Option<Money>>,
    injuries: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
pub struct SubmitReportRequest {
    pub version: u32,
}

impl SaveReportRequest {
    pub fn apply_to(self, mut content: ReportContent) -> ReportContent {
        apply_change(&mut content.narrative, self.narrative.map(Option::unwrap_or_default));
        apply_change(&mut content.actions_taken, self.actions_taken.map(Option::unwrap_or_default));
        apply_nullable_change(&mut content.dispatched_at, self.dispatched_at);
        apply_nullable_change(&mut content.en_route_at, self.en_route_at);
        apply_nullable_change(&mut content.on_scene_at, self.on_scene_at);
        apply_nullable_change(&mut content.cleared_at, self.cleared_at);
        apply_change(&mut content.personnel_ids, self.personnel_ids);
        apply_nullable_change(&mut content.property_loss, self.property_loss);
        apply_change(&mut content.injuries, self.injuries);
        content
    }
}
