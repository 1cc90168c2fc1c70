//! The geometry of the board report's charts. Lengths are percentages of a chart's plot area.

use super::models::Statistics;
use super::periods::PeriodInterval;
use super::table_value::format_count;
use super::tables::WEEKDAY_LABELS;

const MAX_GRID_INTERVAL_COUNT: u32 = 4;

/// The labels that fit under the chart are limited by their total length.
const MAX_AXIS_CHARACTERS: usize = 100;

pub struct PeriodChart {
    pub grid_lines: Vec<GridLine>,
    pub bar_width: f64,
    pub groups: Vec<BarGroup>,
}

pub struct GridLine {
    pub y: f64,
    pub label: String,
}

pub struct BarGroup {
    pub center_x: f64,
    pub label: Option<String>,
    pub height: f64,
    pub previous_height: f64,
}

pub struct TypeBar {
    pub label: &'static str,
    pub width: f64,
    pub count: String,
    pub percent: f64,
}

pub struct HeatmapRow {
    pub label: &'static str,
    pub cells: [HeatmapCell; 24],
    pub total: String,
}

pub struct HeatmapCell {
    pub count: u32,
    pub opacity: f64,
}

pub fn build_period_chart(statistics: &Statistics) -> PeriodChart {
    let counts = statistics.periods.iter().map(|period| {
        [period.incident_count, period.previous_year.as_ref().map_or(0, |year| year.incident_count)]
    });
    let max_count = counts.clone().flatten().fold(1, u32::max);
    let grid_step = choose_grid_step(max_count);
    let axis_max = max_count.next_multiple_of(grid_step);
    let grid_lines = (0..=axis_max / grid_step).map(|index| GridLine {
        y: 100.0 - scale_count(index * grid_step, axis_max),
        label: format_count((index * grid_step).into()),
    });

    let (label_format, label_length) = match statistics.interval {
        PeriodInterval::Day => ("%-d", 3),
        PeriodInterval::Week => ("%b %-d", 7),
        PeriodInterval::Month => ("%b", 4),
        PeriodInterval::Year => ("%Y", 5),
    };
    let label_step = (counts.len() * label_length).div_ceil(MAX_AXIS_CHARACTERS);
    let group_width = 100.0 / counts.len().max(1) as f64;
    let groups = statistics.periods.iter().zip(counts).enumerate().map(
        |(index, (period, [count, previous_count]))| BarGroup {
            center_x: (index as f64 + 0.5) * group_width,
            label: (index % label_step == 0)
                .then(|| period.dates.from.format(label_format).to_string()),
            height: scale_count(count, axis_max),
            previous_height: scale_count(previous_count, axis_max),
        },
    );
    PeriodChart {
        grid_lines: grid_lines.collect(),
        bar_width: group_width * 0.35,
        groups: groups.collect(),
    }
}

pub fn build_type_bars(statistics: &Statistics) -> Vec<TypeBar> {
    let max_count = statistics.by_type.iter().map(|row| row.incident_count).max();
    let bars = statistics.by_type.iter().map(|row| TypeBar {
        label: row.r#type.label(),
        width: scale_count(row.incident_count, max_count.unwrap_or_default()),
        count: format_count(row.incident_count.into()),
        percent: row.percent.unwrap_or_default(),
    });
    bars.collect()
}

pub fn build_heatmap(statistics: &Statistics) -> Vec<HeatmapRow> {
    let counts = statistics.by_weekday_and_hour;
    let max_count = counts.into_iter().flatten().max().unwrap_or_default();
    let rows = WEEKDAY_LABELS.into_iter().zip(counts).map(|(label, counts)| HeatmapRow {
        label,
        cells: counts
            .map(|count| HeatmapCell { count, opacity: scale_count(count, max_count) / 100.0 }),
        total: format_count(counts.iter().sum::<u32>().into()),
    });
    rows.collect()
}

fn scale_count(count: u32, max_count: u32) -> f64 {
    100.0 * f64::from(count) / f64::from(max_count.max(1))
}

/// Returns the smallest step with one significant digit whose grid reaches `max_count`.
fn choose_grid_step(max_count: u32) -> u32 {
    let min_step = max_count.div_ceil(MAX_GRID_INTERVAL_COUNT).max(1);
    min_step.next_multiple_of(10_u32.pow(min_step.ilog10()))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn grid_reaches_the_largest_count_in_round_steps() {
        assert_eq!([0, 4, 5, 140, 12_900].map(choose_grid_step), [1, 1, 2, 40, 4000]);
    }
}
