use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::apparatus::maintenance::models::CreateMaintenanceEntryRequest;
use crate::equipment::checks::models::EquipmentCheckResult;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EquipmentDefect {
    pub id: Uuid,
    pub apparatus_id: Uuid,
    /// The check that first reported the defect.
    pub check_id: Uuid,
    pub item_id: Uuid,
    pub item_name: String,
    #[schema(required)]
    pub item_serial: Option<String>,
    /// `missing` or `defective`.
    pub result: EquipmentCheckResult,
    pub note: String,
    pub reported_at: DateTime<Utc>,
    pub reported_by_name: String,
    #[schema(required)]
    pub resolved_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub resolved_by_name: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct DefectFilter {
    /// Lists the resolved defects instead of the open ones.
    #[serde(default)]
    pub is_resolved: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct ResolveDefectRequest {
    /// An entry to add to the unit's maintenance log.
    pub maintenance: Option<CreateMaintenanceEntryRequest>,
}
