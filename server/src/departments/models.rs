use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{Decode, Encode};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::impl_text_column;
use crate::members::Permission;
use crate::members::models::Member;
use crate::neris::models::NerisSettings;
use crate::time_zone::{TimeZone, UtcOffsetPeriod};
use crate::values::RequiredShortText;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DepartmentType {
    Volunteer,
    Career,
    Combination,
}
impl_text_column!(DepartmentType);

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Department {
    pub id: Uuid,
    pub name: String,
    pub r#type: DepartmentType,
    pub time_zone: String,
    /// Null while NERIS is disabled.
    #[schema(required)]
    pub neris: Option<NerisSettings>,
    pub created_at: DateTime<Utc>,
}

/// A user's member record in one department, with the permissions of its role.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub department: Department,
    pub member: Member,
    pub permissions: Vec<Permission>,
    /// The rules of the department's time zone from 2015 to 2044. A phone's own can be outdated.
    pub utc_offsets: Vec<UtcOffsetPeriod>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateDepartmentRequest {
    /// A client-generated id, which makes the request safe to repeat. The department's own id is
    /// derived from it and from the user's.
    pub id: Option<Uuid>,
    pub name: RequiredShortText,
    pub r#type: DepartmentType,
    pub time_zone: TimeZone,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateDepartmentRequest {
    pub name: Option<RequiredShortText>,
    pub r#type: Option<DepartmentType>,
    pub time_zone: Option<TimeZone>,
}
