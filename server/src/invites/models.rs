use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{ActivityAction, NewActivity};
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::members::models::Role;
use crate::values::{EmailAddress, RequiredShortText};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    pub id: Uuid,
    pub department_id: Uuid,
    pub email: String,
    pub role: Role,
    pub code: String,
    /// The member without an account whom the invite links; once used, the member that it admitted.
    #[schema(required)]
    pub member_id: Option<Uuid>,
    #[schema(required)]
    pub member_name: Option<String>,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    #[schema(required)]
    pub used_at: Option<DateTime<Utc>>,
}

impl Invite {
    pub fn build_activity(&self, action: ActivityAction) -> NewActivity {
        NewActivity::new(action, self.id, &self.email)
    }

    pub fn require_unused(&self) -> ApiResult<()> {
        if let Some(used_at) = self.used_at {
            let detail = format!("code was redeemed at {used_at:?}");
            return Err(ApiError::new(ErrorCode::InviteAlreadyUsed, detail));
        }
        Ok(())
    }

    pub fn require_unexpired(&self, now: DateTime<Utc>) -> ApiResult<()> {
        if now >= self.expires_at {
            let detail = format!("code expired at {:?}", self.expires_at);
            return Err(ApiError::new(ErrorCode::InviteExpired, detail));
        }
        Ok(())
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateInviteRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub email: EmailAddress,
    pub role: Role,
    /// A member without an account. Whoever redeems the code becomes that member, active and with
    /// `role`. The invite replaces any pending one for that member.
    pub member_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
pub struct RedeemInviteRequest {
    /// Case, spaces and hyphens are ignored.
    pub code: RequiredShortText,
}
