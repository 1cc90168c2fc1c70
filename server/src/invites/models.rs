use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::members::models::Role;
use crate::values::{EmailAddress, RequiredShortText};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    pub id: Uuid,
    pub department_id: Uuid,
    pub email: String,
    pub role: Role,
    pub code: String,
    pub expires_at: DateTime<Utc>,
    #[schema(required)]
    pub used_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateInviteRequest {
    pub email: EmailAddress,
    pub role: Role,
}

#[derive(Deserialize, ToSchema)]
pub struct RedeemInviteRequest {
    /// Case, spaces and hyphens are ignored.
    pub code: RequiredShortText,
}
