use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::expiry::{ExpiryFilter, ExpiryState};
use crate::activity::{ActivityAction, NewActivity};
use crate::values::{CalendarDate, RequiredShortText, ShortText};

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Certification {
    pub id: Uuid,
    pub member_id: Uuid,
    pub member_name: String,
    pub name: String,
    pub issuer: String,
    pub issued_on: NaiveDate,
    /// The last date on which the certification is valid. Null if it never expires.
    #[schema(required)]
    pub expires_on: Option<NaiveDate>,
    pub expiry_state: ExpiryState,
    /// Days from the department's date to `expiresOn`: 0 on that date, and negative after it.
    #[schema(required)]
    pub days_until_expiry: Option<i64>,
    /// The media key of a photo of the card.
    #[schema(required)]
    pub photo_key: Option<Uuid>,
    /// The certification that renewed this one.
    #[schema(required)]
    pub superseded_by_id: Option<Uuid>,
}

/// The number of rows in the certification list, without `expiry` and with each of its values.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CertificationCounts {
    pub total_count: i64,
    pub expiring_count: i64,
    pub expired_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateCertificationRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub member_id: Uuid,
    pub name: RequiredShortText,
    pub issuer: RequiredShortText,
    pub issued_on: CalendarDate,
    /// Must not precede `issuedOn`. Without it, the certification never expires.
    pub expires_on: Option<CalendarDate>,
    /// A key from `POST /media`.
    pub photo_key: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCertificationRequest {
    pub name: Option<RequiredShortText>,
    pub issuer: Option<RequiredShortText>,
    pub issued_on: Option<CalendarDate>,
    #[serde(default, with = "double_option")]
    pub expires_on: Option<Option<CalendarDate>>,
    #[serde(default, with = "double_option")]
    pub photo_key: Option<Option<Uuid>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RenewCertificationRequest {
    /// A client-generated id for the new certification, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    /// Defaults to the previous certification's.
    pub name: Option<RequiredShortText>,
    /// Defaults to the previous certification's.
    pub issuer: Option<RequiredShortText>,
    pub issued_on: CalendarDate,
    /// Must not precede `issuedOn`. Without it, the new certification never expires.
    pub expires_on: Option<CalendarDate>,
    /// A key from `POST /media`. The previous certification's photo is not copied.
    pub photo_key: Option<Uuid>,
}

#[derive(Clone, Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct CertificationFilter {
    /// The holder, active or not. Another member's id needs the `manage_training` permission.
    pub member_id: Option<Uuid>,
    /// Text that the name, the issuer or the holder's name contains, in any letter case.
    #[param(value_type = Option<String>, max_length = 200)]
    pub search: Option<ShortText>,
    /// Adds superseded certifications and those of deactivated members.
    #[serde(default)]
    pub include_history: bool,
}

#[derive(Deserialize, IntoParams)]
pub struct ExpiryQuery {
    /// Keeps only the certifications with this `expiryState`.
    #[param(inline)]
    pub expiry: Option<ExpiryFilter>,
}

impl Certification {
    pub fn build_activity(&self, action: ActivityAction) -> NewActivity {
        NewActivity::new(action, self.id, &self.name).with_subject(&self.member_name)
    }
}
