use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;

use crate::auth::password::NewPassword;
use crate::values::{EmailAddress, RequiredShortText};

#[derive(Deserialize, ToSchema)]
pub struct UpdateAccountRequest {
    pub name: Option<RequiredShortText>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateMembershipRequest {
    #[serde(default, with = "double_option")]
    pub phone: Option<Option<RequiredShortText>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CorrectEmailRequest {
    pub email: EmailAddress,
    /// Required when the user has `currentPasswordRequired`.
    pub current_password: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetPasswordRequest {
    pub new_password: NewPassword,
    /// Required when the user has `currentPasswordRequired`.
    pub current_password: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeleteAccountRequest {
    /// Required when the user has `currentPasswordRequired`.
    pub current_password: Option<String>,
}
