use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::activity::{ActivityAction, NewActivity};
use crate::values::RequiredShortText;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Station {
    pub id: Uuid,
    pub department_id: Uuid,
    pub name: String,
    /// The active members who belong to the station.
    pub member_count: i64,
}

impl Station {
    /// Pads the numbers in the name, so that "Station 2" precedes "Station 10".
    pub fn build_sort_key(&self) -> (String, Uuid) {
        let characters: Vec<char> = self.name.to_lowercase().chars().collect();
        let padded_name = characters
            .chunk_by(|left, right| left.is_ascii_digit() == right.is_ascii_digit())
            .map(|chunk| {
                let text = String::from_iter(chunk);
                if chunk[0].is_ascii_digit() { format!("{text:0>6}") } else { text }
            })
            .collect();
        (padded_name, self.id)
    }

    pub fn build_activity(&self, action: ActivityAction) -> NewActivity {
        NewActivity::new(action, self.id, &self.name)
    }
}

#[derive(Deserialize, ToSchema)]
pub struct CreateStationRequest {
    /// A client-generated id, which makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub name: RequiredShortText,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateStationRequest {
    pub name: Option<RequiredShortText>,
}
