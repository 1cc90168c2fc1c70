use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{Decode, Encode};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::impl_text_column;
use crate::values::{EventAge, LongText};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum EquipmentCheckResult {
    Ok,
    Missing,
    Defective,
}
impl_text_column!(EquipmentCheckResult);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EquipmentCheck {
    pub id: Uuid,
    pub apparatus_id: Uuid,
    pub checked_by: Uuid,
    pub checked_by_name: String,
    /// When the member finished the check, derived from `ageMs`.
    pub checked_at: DateTime<Utc>,
    #[schema(required)]
    pub odometer: Option<u32>,
    pub notes: String,
    pub ok_count: u32,
    pub missing_count: u32,
    pub defective_count: u32,
}

#[derive(Serialize, ToSchema)]
pub struct EquipmentCheckDetail {
    #[serde(flatten)]
    pub check: EquipmentCheck,
    /// In the order of the request.
    pub items: Vec<EquipmentCheckItem>,
}

/// One item's result, with the name and serial that it had when the check was stored.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EquipmentCheckItem {
    pub item_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub serial: Option<String>,
    pub result: EquipmentCheckResult,
    pub note: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateEquipmentCheckRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub age_ms: Option<EventAge>,
    /// The reading as a whole number.
    pub odometer: Option<u32>,
    pub notes: Option<LongText>,
    /// At most one result per item. An omitted item keeps its `lastCheckedAt`.
    pub items: Vec<EquipmentCheckItemRequest>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EquipmentCheckItemRequest {
    pub item_id: Uuid,
    pub result: EquipmentCheckResult,
    pub note: Option<LongText>,
}

impl CreateEquipmentCheckRequest {
    pub fn count_results(&self, result: EquipmentCheckResult) -> u32 {
        self.items.iter().filter(|item| item.result == result).count() as u32
    }
}
