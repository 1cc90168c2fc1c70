use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::{FieldError, apply_nullable_change};
use crate::values::{Timestamp, find_time_order_errors};

/// A unit on an incident.
#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignedApparatus {
    /// The unit's id.
    pub id: Uuid,
    pub unit_number: String,
    pub kind: String,
    #[schema(required)]
    pub removed_at: Option<DateTime<Utc>>,
    pub assigned_at: DateTime<Utc>,
    #[serde(flatten)]
    pub times: ApparatusTimes,
}

#[derive(Clone, Copy, Default, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApparatusTimes {
    #[schema(required)]
    pub dispatched_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub en_route_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub on_scene_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub cleared_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignApparatusRequest {
    #[serde(default, with = "double_option")]
    dispatched_at: Option<Option<Timestamp>>,
    #[serde(default, with = "double_option")]
    en_route_at: Option<Option<Timestamp>>,
    #[serde(default, with = "double_option")]
    on_scene_at: Option<Option<Timestamp>>,
    #[serde(default, with = "double_option")]
    cleared_at: Option<Option<Timestamp>>,
}

impl AssignApparatusRequest {
    /// Returns `times` with the request's changes, provided that the result is in order.
    pub fn merge_times(self, mut times: ApparatusTimes) -> Result<ApparatusTimes, Vec<FieldError>> {
        apply_nullable_change(&mut times.dispatched_at, self.dispatched_at);
        apply_nullable_change(&mut times.en_route_at, self.en_route_at);
        apply_nullable_change(&mut times.on_scene_at, self.on_scene_at);
        apply_nullable_change(&mut times.cleared_at, self.cleared_at);

        let errors = find_time_order_errors(&[
            ("dispatchedAt", times.dispatched_at),
            ("enRouteAt", times.en_route_at),
            ("onSceneAt", times.on_scene_at),
            ("clearedAt", times.cleared_at),
        ]);
        if errors.is_empty() { Ok(times) } else { Err(errors) }
    }
}
