use std::ops::Range;

use chrono::NaiveDateTime;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::periods::DateRange;
use crate::http::FieldError;
use crate::members::CurrentMember;
use crate::values::DateRangeQuery;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct StatisticsFilter {
    station_id: Option<Uuid>,
}

/// The records that the statistics count, and the member who reads them.
#[derive(Clone, Copy)]
pub struct Scope<'a> {
    pub viewer: &'a CurrentMember,
    pub dates: DateRange,
    pub station_id: Option<Uuid>,
}

impl<'a> Scope<'a> {
    pub fn from_query(
        viewer: &'a CurrentMember,
        dates: &DateRangeQuery,
        filter: &StatisticsFilter,
    ) -> Result<Self, FieldError> {
        let (from, to) = dates.resolve_bounds()?;
        Ok(Self { viewer, dates: DateRange { from, to }, station_id: filter.station_id })
    }

    pub fn includes_station(self, station_id: Option<Uuid>) -> bool {
        self.station_id.is_none() || self.station_id == station_id
    }

    pub fn to_utc_range(self) -> Range<NaiveDateTime> {
        let range = self.viewer.time_zone.to_instant_range(self.dates.from, self.dates.to);
        range.start.naive_utc()..range.end.naive_utc()
    }
}
