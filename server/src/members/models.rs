use std::fmt;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::{Decode, Encode};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::activity::{ActivityAction, Actor, NewActivity};
use crate::database::impl_text_column;
use crate::incidents::models::Incident;
use crate::values::{EmailAddress, RequiredShortText, ShortText};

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

impl fmt::Display for Role {
    /// Writes the role's name in the API.
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

#[derive(Clone, Serialize, ToSchema)]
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
    /// The account's address, or the one that an admin entered for a member without an account.
    #[schema(required)]
    pub email: Option<String>,
    #[schema(required)]
    pub phone: Option<String>,
    #[schema(required)]
    pub station_id: Option<Uuid>,
    #[schema(required)]
    pub station_name: Option<String>,
    pub active: bool,
    pub joined_at: DateTime<Utc>,
}

impl Member {
    /// Returns an active member that is not stored yet, with no rank, contact details or station.
    pub fn new(
        department_id: Uuid,
        user_id: Option<Uuid>,
        name: String,
        role: Role,
        joined_at: DateTime<Utc>,
    ) -> Self {
        Self {
            id: Uuid::now_v7(),
            department_id,
            user_id,
            name,
            rank: String::new(),
            role,
            email: None,
            phone: None,
            station_id: None,
            station_name: None,
            active: true,
            joined_at,
        }
    }

    pub fn as_actor(&self) -> Actor {
        Actor { department_id: self.department_id, member_id: self.id }
    }

    pub fn build_activity(&self, action: ActivityAction) -> NewActivity {
        NewActivity::new(action, self.id, &self.name)
    }
}

/// An incident that a member responded to.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberResponse {
    /// When the member first became `responding` or `on_scene`.
    pub responded_at: DateTime<Utc>,
    pub incident: Incident,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct MemberFilter {
    /// Words in any order. Each must be part of the name, the rank or the email address.
    #[param(value_type = Option<String>)]
    pub search: Option<ShortText>,
    pub role: Option<Role>,
    pub station_id: Option<Uuid>,
    pub active: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateMemberRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub name: RequiredShortText,
    pub rank: Option<ShortText>,
    /// Defaults to `responder`.
    pub role: Option<Role>,
    pub email: Option<EmailAddress>,
    pub phone: Option<RequiredShortText>,
    pub station_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateMemberRequest {
    pub name: Option<RequiredShortText>,
    #[serde(default, with = "double_option")]
    pub rank: Option<Option<ShortText>>,
    pub role: Option<Role>,
    /// Ignored for a member who has an account.
    #[serde(default, with = "double_option")]
    pub email: Option<Option<EmailAddress>>,
    #[serde(default, with = "double_option")]
    pub phone: Option<Option<RequiredShortText>>,
    #[serde(default, with = "double_option")]
    pub station_id: Option<Option<Uuid>>,
    pub active: Option<bool>,
}
