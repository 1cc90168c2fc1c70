use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{Decode, Encode};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::impl_text_column;
use crate::values::EventAge;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ResponderState {
    Responding,
    OnScene,
    Cleared,
}
impl_text_column!(ResponderState);

/// One entry of an incident's timeline.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResponderStatus {
    pub id: Uuid,
    pub incident_id: Uuid,
    pub member_id: Uuid,
    pub member_name: String,
    pub member_rank: String,
    pub state: ResponderState,
    /// When the server stored the entry.
    pub changed_at: DateTime<Utc>,
    /// When it happened on the phone, derived from `ageMs`.
    pub occurred_at: DateTime<Utc>,
    pub recorded_by: Uuid,
    pub recorded_by_name: String,
    /// `recordedBy` force-cleared the member.
    pub is_forced: bool,
    /// The entry arrived after a later event, so it does not set the member's current state.
    pub is_historical: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatusChangeRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub state: ResponderState,
    pub age_ms: Option<EventAge>,
    /// Another member, whose status a dispatcher or an admin enters.
    pub member_id: Option<Uuid>,
}

/// A status change that is not stored yet.
#[derive(Clone, Copy)]
pub struct StatusChange {
    pub id: Uuid,
    pub member_id: Uuid,
    pub state: ResponderState,
    pub occurred_at: DateTime<Utc>,
}

/// How a stored status change came about.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum EntryKind {
    Current,
    Historical,
    Forced,
}
