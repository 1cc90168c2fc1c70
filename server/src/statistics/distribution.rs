use std::collections::BTreeMap;

use foldhash::HashMap;

use super::models::DurationStatistics;

/// The number of incidents with each duration.
#[derive(Default)]
pub struct DurationHistogram {
    counts_by_seconds: HashMap<i64, u32>,
    missing_count: u32,
}

impl DurationHistogram {
    pub fn add_incidents(&mut self, seconds: Option<i64>, incident_count: u32) {
        match seconds {
            Some(seconds) => *self.counts_by_seconds.entry(seconds).or_default() += incident_count,
            None => self.missing_count += incident_count,
        }
    }

    pub fn count_within(&self, max_seconds: i64) -> u32 {
        let counts = self.counts_by_seconds.iter();
        counts.filter(|&(&seconds, _)| seconds <= max_seconds).map(|(_, count)| count).sum()
    }

    pub fn to_statistics(&self) -> DurationStatistics {
        let count: u32 = self.counts_by_seconds.values().sum();
        let sorted_counts = BTreeMap::from_iter(self.counts_by_seconds.clone());
        let find_percentile = |percent: u64| {
            let nearest_rank = (u64::from(count) * percent).div_ceil(100);
            let mut cumulative_count = 0;
            sorted_counts.iter().find_map(|(&seconds, &incident_count)| {
                cumulative_count += u64::from(incident_count);
                (cumulative_count >= nearest_rank).then_some(seconds)
            })
        };
        DurationStatistics {
            count,
            missing_count: self.missing_count,
            median_seconds: find_percentile(50),
            p90_seconds: find_percentile(90),
        }
    }
}

/// Rounds to one decimal place. Returns `None` when `total` is 0.
pub fn calculate_percent(part: impl Into<f64>, total: u32) -> Option<f64> {
    (total > 0).then(|| (part.into() * 1000.0 / f64::from(total)).round() / 10.0)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn percentiles_use_nearest_rank() {
        let cases: [(&[i64], _, _); 5] = [
            (&[], None, None),
            (&[7], Some(7), Some(7)),
            (&[40, 10, 30, 20], Some(20), Some(40)),
            (&[1, 2, 3, 4, 5, 6, 7, 8, 9, 10], Some(5), Some(9)),
            (&[1, 1, 1, 1, 1, 2, 2, 2, 2, 3, 4], Some(2), Some(3)),
        ];
        for (durations, median, p90) in cases {
            let mut histogram = DurationHistogram::default();
            durations.iter().for_each(|&seconds| histogram.add_incidents(Some(seconds), 1));

            let statistics = histogram.to_statistics();

            assert_eq!((statistics.median_seconds, statistics.p90_seconds), (median, p90));
        }
    }
}
