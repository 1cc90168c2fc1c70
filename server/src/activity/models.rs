use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{ActivityAction, EntityType};
use crate::values::RequiredLongText;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityEntry {
    pub id: Uuid,
    pub department_id: Uuid,
    pub actor_id: Uuid,
    pub actor_name: String,
    pub action: ActivityAction,
    pub entity_type: EntityType,
    /// The record to open. It may have been deleted since.
    pub entity_id: Uuid,
    /// The record's name or number at the time: for a report, its incident's number; for an invite,
    /// its email address; for a note, empty.
    pub entity_label: String,
    /// A second name that the action involves, such as the member whose status the actor set. For
    /// `member_role_changed` it is the new `Role` value; for a renamed member or station, the
    /// previous name.
    #[schema(required)]
    pub subject_label: Option<String>,
    /// The incident of an `incident` or `report` entry. Null once the report is discarded.
    #[schema(required)]
    pub incident_id: Option<Uuid>,
    /// The text of a `note_added` entry.
    #[schema(required)]
    pub note: Option<String>,
    pub at: DateTime<Utc>,
}

/// An entry's primary key within its department.
#[derive(sqlx::FromRow)]
pub struct EntryKey {
    pub at: DateTime<Utc>,
    pub id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct ActivityFilter {
    /// The member who acted.
    pub member_id: Option<Uuid>,
    pub entity_type: Option<EntityType>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateNoteRequest {
    /// A client-generated id, which makes the request safe to repeat. It becomes `entityId`.
    pub id: Option<Uuid>,
    pub note: RequiredLongText,
}
