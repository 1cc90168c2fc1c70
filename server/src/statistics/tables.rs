//! The statistics as tables, which the board report prints and the CSV file lists.

use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;

use super::models::Statistics;
use super::periods::{DateRange, PeriodInterval};
use super::table_value::TableValue;

pub const WEEKDAY_LABELS: [&str; 7] = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TableName {
    Periods,
    Types,
    WeekdaysAndHours,
    Times,
    ResponseGoal,
    Losses,
    Inspections,
    Training,
    Apparatus,
    Attendance,
}

pub struct Table {
    pub title: &'static str,
    pub columns: Vec<&'static str>,
    pub rows: Vec<Vec<TableValue>>,
}

impl Table {
    fn new<const COLUMN_COUNT: usize>(
        title: &'static str,
        columns: [&'static str; COLUMN_COUNT],
        rows: impl IntoIterator<Item = [TableValue; COLUMN_COUNT]>,
    ) -> Self {
        Self { title, columns: columns.into(), rows: rows.into_iter().map(Vec::from).collect() }
    }
}

impl TableName {
    pub const ALL: [Self; 10] = [
        Self::Periods,
        Self::Types,
        Self::WeekdaysAndHours,
        Self::Times,
        Self::ResponseGoal,
        Self::Losses,
        Self::Inspections,
        Self::Training,
        Self::Apparatus,
        Self::Attendance,
    ];

    pub fn build_table(self, statistics: &Statistics) -> Table {
        match self {
            Self::Periods => build_period_table(statistics),
            Self::Types => build_type_table(statistics),
            Self::WeekdaysAndHours => build_hour_table(statistics),
            Self::Times => build_time_table(statistics),
            Self::ResponseGoal => build_goal_table(statistics),
            Self::Losses => build_loss_table(statistics),
            Self::Inspections => build_inspection_table(statistics),
            Self::Training => build_training_table(statistics),
            Self::Apparatus => build_apparatus_table(statistics),
            Self::Attendance => build_attendance_table(statistics),
        }
    }
}

/// Returns the shortest unambiguous name of `dates`, such as "2026" or "March 2026".
pub fn format_date_range(dates: DateRange) -> String {
    let DateRange { from, to } = dates;
    let year = DateRange::from_year_of(from);
    let last_date = to.format("%b %-d, %Y");
    if dates == year {
        from.format("%Y").to_string()
    } else if dates == DateRange::from_month_of(from) {
        from.format("%B %Y").to_string()
    } else if from == to {
        last_date.to_string()
    } else {
        let format = if to <= year.to { "%b %-d" } else { "%b %-d, %Y" };
        format!("{} – {last_date}", from.format(format))
    }
}

fn build_period_table(statistics: &Statistics) -> Table {
    let title = match statistics.interval {
        PeriodInterval::Day => "Calls by day",
        PeriodInterval::Week => "Calls by week",
        PeriodInterval::Month => "Calls by month",
        PeriodInterval::Year => "Calls by year",
    };
    let rows = statistics.periods.iter().map(|period| {
        let previous = period.previous_year.as_ref();
        [
            TableValue::Text(format_date_range(period.dates)),
            period.incident_count.into(),
            previous.map_or(TableValue::Missing, |year| year.incident_count.into()),
        ]
    });
    Table::new(title, ["Period", "Calls", "Year before"], rows)
}

fn build_type_table(statistics: &Statistics) -> Table {
    let rows = statistics.by_type.iter().map(|row| {
        [
            row.r#type.label().into(),
            row.incident_count.into(),
            TableValue::from_percent(row.percent),
        ]
    });
    Table::new("Calls by type", ["Type", "Calls", "Share of calls"], rows)
}

fn build_hour_table(statistics: &Statistics) -> Table {
    let rows = (0..24).map(|hour| {
        let counts = statistics.by_weekday_and_hour.map(|counts| counts[hour].into());
        [TableValue::Text(format!("{hour:02}:00"))].into_iter().chain(counts).collect()
    });
    let columns = ["Hour"].into_iter().chain(WEEKDAY_LABELS).collect();
    Table { title: "Calls by weekday and hour", columns, rows: rows.collect() }
}

fn build_time_table(statistics: &Statistics) -> Table {
    let times = [
        ("Turnout (dispatched to en route)", &statistics.turnout_time),
        ("Travel (en route to on scene)", &statistics.travel_time),
        ("Response (dispatched to on scene)", &statistics.response_time),
    ];
    let rows = times.map(|(label, time)| {
        let [median, p90] = [time.median_seconds, time.p90_seconds].map(TableValue::from_seconds);
        [label.into(), median, p90, time.count.into(), time.missing_count.into()]
    });
    let columns = ["Time", "Median", "90th percentile", "Calls with times", "Calls without times"];
    Table::new("Response times", columns, rows)
}

fn build_goal_table(Statistics { response_goal, response_time, .. }: &Statistics) -> Table {
    let row = [
        TableValue::Seconds(response_goal.goal.response_seconds.into()),
        TableValue::Percent(response_goal.goal.target_percent.into()),
        TableValue::from_percent(response_goal.percent),
        response_goal.within_goal_count.into(),
        response_time.missing_count.into(),
    ];
    let columns = ["On scene within", "Goal", "Achieved", "Calls in time", "Calls without times"];
    Table::new("Response goal", columns, [row])
}

fn build_loss_table(Statistics { losses, .. }: &Statistics) -> Table {
    let rows = [
        ["Property loss".into(), TableValue::Money(losses.property_loss)],
        ["Injuries".into(), TableValue::Count(losses.injuries)],
        ["Submitted or approved reports".into(), losses.report_count.into()],
        ["Reports with unknown loss".into(), losses.unknown_loss_count.into()],
    ];
    Table::new("Property loss and injuries", ["Measure", "Total"], rows)
}

fn build_inspection_table(Statistics { inspections, .. }: &Statistics) -> Table {
    let rows = [
        ["Pass".into(), inspections.pass_count.into()],
        ["Fail".into(), inspections.fail_count.into()],
        ["Re-inspect".into(), inspections.reinspect_count.into()],
        ["Total".into(), inspections.inspection_count.into()],
    ];
    Table::new("Inspections", ["Result", "Inspections"], rows)
}

fn build_training_table(Statistics { training, .. }: &Statistics) -> Table {
    let rows = training
        .by_category
        .iter()
        .map(|row| (row.category.label(), row.session_count, row.session_hours, row.member_hours))
        .chain([("Total", training.session_count, training.session_hours, training.member_hours)])
        .map(|(label, count, hours, member_hours)| {
            [label.into(), count.into(), TableValue::Hours(hours), TableValue::Hours(member_hours)]
        });
    Table::new("Training", ["Category", "Sessions", "Session hours", "Member hours"], rows)
}

fn build_apparatus_table(statistics: &Statistics) -> Table {
    let rows = statistics.apparatus.iter().map(|unit| {
        let suffix = if unit.is_removed { " (removed)" } else { "" };
        let hours = Decimal::from(unit.committed_seconds) / Decimal::from(3600);
        [
            TableValue::Text(format!("{}{suffix}", unit.unit_number)),
            unit.kind.as_str().into(),
            unit.incident_count.into(),
            TableValue::from_percent(unit.percent),
            TableValue::Hours(hours.round_dp(2)),
        ]
    });
    Table::new("Unit use", ["Unit", "Kind", "Calls", "Share of calls", "Hours on calls"], rows)
}

fn build_attendance_table(statistics: &Statistics) -> Table {
    let rows = statistics.attendance.members.iter().map(|member| {
        let suffix = if member.active { "" } else { " (deactivated)" };
        [
            TableValue::Text(format!("{}{suffix}", member.name)),
            member.rank.as_str().into(),
            member.incident_count.into(),
            TableValue::from_percent(member.percent),
            TableValue::Hours(member.training_hours),
        ]
    });
    Table::new("Attendance", ["Member", "Rank", "Calls", "Share of calls", "Training hours"], rows)
}
