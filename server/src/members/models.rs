use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{Decode, Encode};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::impl_text_column;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Role {
    Admin,
    Dispatcher,
    TrainingOfficer,
    Responder,
}
impl_text_column!(Role);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    pub department_id: Uuid,
    /// Null for a member without an account.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub name: String,
    pub rank: String,
    pub role: Role,
    #[schema(required)]
    pub phone: Option<String>,
    pub active: bool,
    pub joined_at: DateTime<Utc>,
}
