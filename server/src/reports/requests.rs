use std::collections::BTreeSet;

use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::models::ReportContent;
use crate::http::{apply_change, apply_nullable_change};
use crate::neris::section::NerisSection;
use crate::values::{LongText, Money, RequiredLongText, Timestamp};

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
    #[serde(default, with = "double_option")]
    apparatus_ids: Option<Option<BTreeSet<Uuid>>>,
    #[serde(default, with = "double_option")]
    personnel_ids: Option<Option<BTreeSet<Uuid>>>,
    #[serde(default, with = "double_option")]
    property_loss: Option<Option<Money>>,
    injuries: Option<i32>,
    /// At most 20, in display order. Each must be on the report already or be the member's own upload.
    #[serde(default, with = "double_option")]
    photo_keys: Option<Option<Vec<Uuid>>>,
    /// Replaces the whole section. It is stored also while NERIS is disabled.
    #[serde(default, with = "double_option")]
    neris: Option<Option<NerisSection>>,
}

#[derive(Deserialize, ToSchema)]
pub struct SubmitReportRequest {
    pub version: u32,
}

#[derive(Deserialize, ToSchema)]
pub struct ApproveReportRequest {
    pub version: u32,
    pub comment: Option<LongText>,
}

#[derive(Deserialize, ToSchema)]
pub struct ReturnReportRequest {
    pub version: u32,
    /// What the author must change.
    pub comment: RequiredLongText,
}

#[derive(Deserialize, ToSchema)]
pub struct AmendReportRequest {
    pub version: u32,
    /// The reason for the amendment.
    pub comment: RequiredLongText,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReassignReportRequest {
    pub version: u32,
    /// An active member who has an account.
    pub author_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
pub struct DiscardReportRequest {
    pub version: u32,
}

impl SaveReportRequest {
    pub fn apply_to_content(self, mut content: ReportContent) -> ReportContent {
        apply_change(&mut content.narrative, self.narrative.map(Option::unwrap_or_default));
        apply_change(&mut content.actions_taken, self.actions_taken.map(Option::unwrap_or_default));
        apply_nullable_change(&mut content.dispatched_at, self.dispatched_at);
        apply_nullable_change(&mut content.en_route_at, self.en_route_at);
        apply_nullable_change(&mut content.on_scene_at, self.on_scene_at);
        apply_nullable_change(&mut content.cleared_at, self.cleared_at);
        apply_change(&mut content.apparatus_ids, self.apparatus_ids.map(Option::unwrap_or_default));
        apply_change(&mut content.personnel_ids, self.personnel_ids.map(Option::unwrap_or_default));
        apply_nullable_change(&mut content.property_loss, self.property_loss);
        apply_change(&mut content.injuries, self.injuries);
        apply_change(&mut content.photo_keys, self.photo_keys.map(Option::unwrap_or_default));
        apply_change(&mut content.neris, self.neris);
        content
    }
}
