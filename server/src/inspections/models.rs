use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::{Decode, Encode};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::follow_ups::FollowUpStatus;
use crate::database::impl_text_column;
use crate::http::{ApiError, ApiResult, ErrorCode, apply_change, apply_nullable_change};
use crate::values::{CalendarDate, LongText};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum InspectionResult {
    Pass,
    Fail,
    Reinspect,
}
impl_text_column!(InspectionResult);

/// The fields of an inspection that a member edits.
#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InspectionContent {
    pub date: NaiveDate,
    pub inspector_id: Uuid,
    pub result: InspectionResult,
    pub violations: String,
    #[schema(required)]
    pub follow_up_date: Option<NaiveDate>,
    pub photo_keys: Vec<Uuid>,
}

/// An inspection's occupancy, and its neighbours in a chain of follow-ups.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InspectionLinks {
    pub occupancy_id: Uuid,
    /// The inspection that this one follows up.
    #[schema(required)]
    pub previous_inspection_id: Option<Uuid>,
    /// The earliest inspection that follows this one up.
    #[schema(required)]
    pub next_inspection_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Inspection {
    pub id: Uuid,
    #[serde(flatten)]
    pub links: InspectionLinks,
    pub occupancy_name: String,
    pub occupancy_address: String,
    #[serde(flatten)]
    pub content: InspectionContent,
    pub inspector_name: String,
    /// Null exactly when `followUpDate` is.
    #[schema(required)]
    pub follow_up_status: Option<FollowUpStatus>,
    pub created_at: DateTime<Utc>,
    pub created_by: Uuid,
    /// Whether the requesting member may edit and delete it: its inspector, the member who
    /// recorded it, or a member with `manage_occupancies`.
    pub can_edit: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateInspectionRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub occupancy_id: Uuid,
    /// An inspection of the same occupancy, not dated after this one, whose follow-up this closes.
    /// The form starts from that inspection's `violations`.
    previous_inspection_id: Option<Uuid>,
    /// Not after the department's current date.
    pub date: CalendarDate,
    /// Defaults to the requesting member.
    inspector_id: Option<Uuid>,
    result: InspectionResult,
    /// Required when `result` is `fail`.
    violations: Option<LongText>,
    /// Not before `date`, and only when `result` is `fail` or `reinspect`.
    follow_up_date: Option<CalendarDate>,
    /// The keys of at most 20 uploads by the requesting member.
    photo_keys: Option<Vec<Uuid>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateInspectionRequest {
    pub date: Option<CalendarDate>,
    inspector_id: Option<Uuid>,
    /// `pass` also clears the follow-up date.
    result: Option<InspectionResult>,
    #[serde(default, with = "double_option")]
    violations: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    follow_up_date: Option<Option<CalendarDate>>,
    /// Replaces the list. Each key is already on the inspection or is the requester's upload.
    #[serde(default, with = "double_option")]
    photo_keys: Option<Option<Vec<Uuid>>>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct InspectionFilter {
    /// Only the inspections of this occupancy.
    pub occupancy_id: Option<Uuid>,
}

impl Inspection {
    pub fn require_editor(&self) -> ApiResult<()> {
        if !self.can_edit {
            let detail = format!("inspection {} belongs to another member", self.id);
            return Err(ApiError::new(ErrorCode::PermissionDenied, detail));
        }
        Ok(())
    }
}

impl CreateInspectionRequest {
    pub fn to_links(&self) -> InspectionLinks {
        InspectionLinks {
            occupancy_id: self.occupancy_id,
            previous_inspection_id: self.previous_inspection_id,
            next_inspection_id: None,
        }
    }

    pub fn into_content(self, default_inspector_id: Uuid) -> InspectionContent {
        InspectionContent {
            date: self.date.into(),
            inspector_id: self.inspector_id.unwrap_or(default_inspector_id),
            result: self.result,
            violations: self.violations.unwrap_or_default().into(),
            follow_up_date: self.follow_up_date.map(Into::into),
            photo_keys: self.photo_keys.unwrap_or_default(),
        }
    }
}

impl UpdateInspectionRequest {
    pub fn apply_to_content(self, mut content: InspectionContent) -> InspectionContent {
        if self.result == Some(InspectionResult::Pass) {
            content.follow_up_date = None;
        }
        apply_change(&mut content.date, self.date);
        apply_change(&mut content.inspector_id, self.inspector_id);
        apply_change(&mut content.result, self.result);
        apply_change(&mut content.violations, self.violations.map(Option::unwrap_or_default));
        apply_nullable_change(&mut content.follow_up_date, self.follow_up_date);
        apply_change(&mut content.photo_keys, self.photo_keys.map(Option::unwrap_or_default));
        content
    }
}
