use std::ops::Range;

use chrono::{DateTime, Datelike, Timelike, Utc};
use serde::Deserialize;
use serde::de::IntoDeserializer;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::documents::Document;
use super::patterns::Pattern;
use super::sort_key::SortKey;
use crate::incidents::models::{IncidentStatus, IncidentType};
use crate::time_zone::TimeZone;
use crate::values::{BoundedInteger, ShortText};

#[derive(Clone, Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct IncidentFilter {
    /// A number (`2027-0054`, `2027-54`, or `0054` alone for any year), or words and word prefixes
    /// of the external number, address and notes, in any order. Every word must match. Case,
    /// accents and punctuation are ignored, and "street" matches "St".
    #[param(value_type = Option<String>, max_length = 200)]
    search: Option<ShortText>,
    /// Comma-separated statuses, such as `open,active`.
    #[param(value_type = Option<String>)]
    pub status: Option<StatusList>,
    pub r#type: Option<IncidentType>,
    pub station_id: Option<Uuid>,
    /// The weekday of `openedAt` in the department's time zone. 0 is Sunday.
    #[param(value_type = Option<u32>, maximum = 6)]
    weekday: Option<BoundedInteger<0, 6>>,
    /// The hour of `openedAt` in the department's time zone.
    #[param(value_type = Option<u32>, maximum = 23)]
    hour: Option<BoundedInteger<0, 23>>,
    /// Compares the response time with the department's response goal.
    #[param(inline)]
    pub response_time: Option<ResponseTimeFilter>,
    /// The incidents that count as this member's attendance. Another member's id needs the
    /// `manage_training` permission.
    pub member_id: Option<Uuid>,
    /// The incidents that this unit is assigned to, or whose submitted or approved report lists it.
    pub apparatus_id: Option<Uuid>,
    pub is_imported: Option<bool>,
}

impl IncidentFilter {
    pub fn search_text(&self) -> Option<&str> {
        self.search.as_ref().map(|text| text.as_str()).filter(|text| !text.is_empty())
    }

    pub fn has_only_status_and_station(&self) -> bool {
        self.search_text().is_none()
            && matches!(
                self,
                Self {
                    search: _,
                    status: _,
                    station_id: _,
                    r#type: None,
                    weekday: None,
                    hour: None,
                    response_time: None,
                    member_id: None,
                    apparatus_id: None,
                    is_imported: None,
                }
            )
    }
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ResponseTimeFilter {
    WithinGoal,
    OverGoal,
    Missing,
}

#[derive(Clone, Deserialize)]
#[serde(try_from = "String")]
pub struct StatusList(pub Vec<IncidentStatus>);

impl TryFrom<String> for StatusList {
    type Error = serde::de::value::Error;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.split(',')
            .map(|name| IncidentStatus::deserialize(name.trim().into_deserializer()))
            .collect::<Result<_, _>>()
            .map(Self)
    }
}

/// Everything that a listed incident must match.
pub(super) struct Criteria {
    pub department_id: Uuid,
    pub time_zone: TimeZone,
    pub range: Range<SortKey>,
    pub filter: IncidentFilter,
    /// Every filter except `weekday` and `hour`.
    pub patterns: Vec<Pattern>,
}

impl Criteria {
    pub fn matches_document(&self, document: &Document) -> bool {
        let terms = document.list_terms();
        self.matches_local_time(document.opened_at)
            && self.patterns.iter().all(|pattern| pattern.matches_any_term(&terms))
    }

    /// Applies `weekday` and `hour`. They have no terms, because the time zone can change.
    pub fn matches_local_time(&self, opened_at: DateTime<Utc>) -> bool {
        let time = self.time_zone.to_local_time(opened_at);
        self.filter.weekday.is_none_or(|weekday| *weekday == time.weekday().num_days_from_sunday())
            && self.filter.hour.is_none_or(|hour| *hour == time.hour())
    }
}
