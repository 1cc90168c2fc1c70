use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::nfpa::NfpaRating;
use crate::http::{apply_change, apply_nullable_change};
use crate::occupancies::models::OccupancyContent;
use crate::values::{LongText, RequiredShortText, ShortText};

/// The fields of a pre-plan that a member edits.
#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrePlanContent {
    pub hazards: String,
    pub hydrant_note: String,
    pub access_notes: String,
    pub contact_role: String,
    #[schema(required)]
    pub contact_phone: Option<String>,
    #[schema(required)]
    pub nfpa_rating: Option<NfpaRating>,
    /// A key for `GET /media/{key}`. A replaced floor plan has a new key.
    #[schema(required)]
    pub floor_plan_key: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrePlan {
    pub id: Uuid,
    pub occupancy_id: Uuid,
    /// Equals the `buildingKey` of each incident in the same building.
    pub building_key: String,
    pub occupancy: OccupancyContent,
    /// Starts at 1 and increases with each change of the pre-plan's own fields.
    pub version: u32,
    #[serde(flatten)]
    pub content: PrePlanContent,
    pub updated_at: DateTime<Utc>,
    pub updated_by_name: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatePrePlanRequest {
    /// A client-generated id.
    pub id: Option<Uuid>,
    pub occupancy_id: Uuid,
    hazards: Option<LongText>,
    hydrant_note: Option<ShortText>,
    access_notes: Option<LongText>,
    contact_role: Option<ShortText>,
    contact_phone: Option<RequiredShortText>,
    nfpa_rating: Option<NfpaRating>,
    /// The key of an upload by the requesting member.
    floor_plan_key: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePrePlanRequest {
    /// The version that the editor started from.
    pub version: u32,
    #[serde(default, with = "double_option")]
    hazards: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    hydrant_note: Option<Option<ShortText>>,
    #[serde(default, with = "double_option")]
    access_notes: Option<Option<LongText>>,
    #[serde(default, with = "double_option")]
    contact_role: Option<Option<ShortText>>,
    #[serde(default, with = "double_option")]
    contact_phone: Option<Option<RequiredShortText>>,
    #[serde(default, with = "double_option")]
    nfpa_rating: Option<Option<NfpaRating>>,
    /// The stored key, or the key of an upload by the requesting member.
    #[serde(default, with = "double_option")]
    floor_plan_key: Option<Option<Uuid>>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct PrePlanFilter {
    /// Only the pre-plan of this occupancy.
    pub occupancy_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
pub struct DeletePrePlanQuery {
    /// The version that the member saw.
    pub version: u32,
}

impl CreatePrePlanRequest {
    pub fn into_content(self) -> PrePlanContent {
        PrePlanContent {
            hazards: self.hazards.unwrap_or_default().into(),
            hydrant_note: self.hydrant_note.unwrap_or_default().into(),
            access_notes: self.access_notes.unwrap_or_default().into(),
            contact_role: self.contact_role.unwrap_or_default().into(),
            contact_phone: self.contact_phone.map(Into::into),
            nfpa_rating: self.nfpa_rating,
            floor_plan_key: self.floor_plan_key,
        }
    }
}

impl UpdatePrePlanRequest {
    pub fn apply_to_content(self, mut content: PrePlanContent) -> PrePlanContent {
        apply_change(&mut content.hazards, self.hazards.map(Option::unwrap_or_default));
        apply_change(&mut content.hydrant_note, self.hydrant_note.map(Option::unwrap_or_default));
        apply_change(&mut content.access_notes, self.access_notes.map(Option::unwrap_or_default));
        apply_change(&mut content.contact_role, self.contact_role.map(Option::unwrap_or_default));
        apply_nullable_change(&mut content.contact_phone, self.contact_phone);
        apply_nullable_change(&mut content.nfpa_rating, self.nfpa_rating);
        apply_nullable_change(&mut content.floor_plan_key, self.floor_plan_key);
        content
    }
}
