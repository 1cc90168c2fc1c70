use std::collections::BTreeSet;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{Decode, Encode};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::hours::SessionHours;
use crate::database::impl_text_column;
use crate::values::{CalendarDate, RequiredShortText, ShortText};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Encode, Decode,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TrainingCategory {
    Company,
    Facility,
    Officer,
    Driver,
    Hazmat,
    Ems,
    Other,
}
impl_text_column!(TrainingCategory);

impl TrainingCategory {
    pub const ALL: [Self; 7] = [
        Self::Company,
        Self::Facility,
        Self::Officer,
        Self::Driver,
        Self::Hazmat,
        Self::Ems,
        Self::Other,
    ];

    pub fn label(self) -> &'static str {
        match self {
            Self::Company => "Company",
            Self::Facility => "Facility",
            Self::Officer => "Officer",
            Self::Driver => "Driver",
            Self::Hazmat => "Hazmat",
            Self::Ems => "EMS",
            Self::Other => "Other",
        }
    }
}

#[derive(PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingSession {
    pub id: Uuid,
    pub department_id: Uuid,
    pub topic: String,
    pub date: NaiveDate,
    pub hours: Decimal,
    pub instructor: String,
    pub category: TrainingCategory,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingSessionSummary {
    #[serde(flatten)]
    pub session: TrainingSession,
    /// Without the `manage_training` permission, only the requesting member.
    pub attendee_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingSessionDetail {
    #[serde(flatten)]
    pub summary: TrainingSessionSummary,
    /// The members in `attendeeIds`, by name.
    pub attendees: Vec<TrainingAttendee>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingAttendee {
    pub member_id: Uuid,
    pub name: String,
    pub rank: String,
    pub active: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateTrainingSessionRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub topic: RequiredShortText,
    pub date: CalendarDate,
    pub hours: SessionHours,
    pub instructor: RequiredShortText,
    /// Defaults to `other`.
    pub category: Option<TrainingCategory>,
    pub attendee_ids: Option<BTreeSet<Uuid>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateTrainingSessionRequest {
    pub topic: Option<RequiredShortText>,
    pub date: Option<CalendarDate>,
    pub hours: Option<SessionHours>,
    pub instructor: Option<RequiredShortText>,
    pub category: Option<TrainingCategory>,
    /// Replaces the whole list.
    pub attendee_ids: Option<BTreeSet<Uuid>>,
}

#[derive(Clone, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct TrainingSessionFilter {
    /// Text that the topic or the instructor contains, in any letter case.
    #[param(value_type = Option<String>, max_length = 200)]
    pub search: Option<ShortText>,
    /// An attendee. Another member's id needs the `manage_training` permission.
    pub member_id: Option<Uuid>,
    pub category: Option<TrainingCategory>,
}

#[derive(Clone, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct TraineeFilter {
    /// Text that the member's name contains, in any letter case.
    #[param(value_type = Option<String>, max_length = 200)]
    pub search: Option<ShortText>,
    pub station_id: Option<Uuid>,
}

impl TrainingSessionSummary {
    pub fn new(session: TrainingSession, attendees: &[TrainingAttendee]) -> Self {
        Self {
            session,
            attendee_ids: attendees.iter().map(|attendee| attendee.member_id).collect(),
        }
    }
}
