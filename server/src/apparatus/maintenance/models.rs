use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::values::{CalendarDate, Money, RequiredLongText};

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MaintenanceEntry {
    pub id: Uuid,
    pub apparatus_id: Uuid,
    pub date: NaiveDate,
    pub description: String,
    /// `null` means unknown.
    #[schema(required)]
    pub cost: Option<Decimal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MaintenanceLog {
    pub items: Vec<MaintenanceEntry>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// Every calendar year that has entries, on this page or not, newest first.
    pub yearly_totals: Vec<MaintenanceYearTotal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MaintenanceYearTotal {
    pub year: i64,
    pub entry_count: i64,
    /// The sum of the known costs.
    pub total_cost: Decimal,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateMaintenanceEntryRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    /// Must not follow the department's current date.
    pub date: CalendarDate,
    pub description: RequiredLongText,
    pub cost: Option<Money>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateMaintenanceEntryRequest {
    pub date: Option<CalendarDate>,
    pub description: Option<RequiredLongText>,
    #[serde(default, with = "double_option")]
    pub cost: Option<Option<Money>>,
}
