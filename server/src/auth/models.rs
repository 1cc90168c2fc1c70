use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::password::NewPassword;
use crate::values::{EmailAddress, RequiredShortText};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub name: String,
    /// The user has proved access to `email`. Until then, `PUT /account/email` can correct it.
    pub email_verified: bool,
    /// False for an account that signs in by magic link only.
    pub has_password: bool,
    /// A magic link created the account, and `name` is derived from `email`. Ask for a name and
    /// send it to `PATCH /account`.
    pub name_required: bool,
    /// A magic link removed a password that was set while `email` was unverified. Ask for a new one
    /// and send it to `PUT /account/password`.
    pub new_password_required: bool,
    /// This session must send `currentPassword` to the `/account` routes that take it. False
    /// without a password, and for an hour after signing in by magic link.
    pub current_password_required: bool,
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

#[derive(Deserialize, ToSchema)]
pub struct MagicLinkRequest {
    pub email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
pub struct LinkTokenRequest {
    /// The `token` parameter of the link that opened the app.
    pub token: String,
}
