use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::RequiredShortText;

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EquipmentItem {
    pub id: Uuid,
    pub apparatus_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub serial: Option<String>,
    /// The time of the latest check that has a result for the item.
    #[schema(required)]
    pub last_checked_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateEquipmentItemRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub name: RequiredShortText,
    pub serial: Option<RequiredShortText>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateEquipmentItemRequest {
    pub name: Option<RequiredShortText>,
    #[serde(default, with = "double_option")]
    pub serial: Option<Option<RequiredShortText>>,
}
