use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::password::NewPassword;
use crate::values::{EmailAddress, RequiredShortText};

#[derive(Serialize, ToSchema)]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}

#[derive(Deserialize, ToSchema)]
pub struct SignUpRequest {
    pub email: EmailAddress,
    pub password: NewPassword,
    pub name: RequiredShortText,
}

#[derive(Deserialize, ToSchema)]
pub struct SignInRequest {
    pub email: EmailAddress,
    pub password: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshRequest {
    pub refresh_token: String,
}
