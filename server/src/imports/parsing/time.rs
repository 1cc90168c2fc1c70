use chrono::{FixedOffset, TimeDelta};

use super::text::{is_digits, parse_digits};

/// Hours east of UTC. Other abbreviations are rejected, because most name several zones.
const ZONE_ABBREVIATIONS: [(&str, i32); 14] = [
    ("z", 0),
    ("utc", 0),
    ("gmt", 0),
    ("edt", -4),
    ("est", -5),
    ("cdt", -5),
    ("cst", -6),
    ("mdt", -6),
    ("mst", -7),
    ("pdt", -7),
    ("pst", -8),
    ("akdt", -8),
    ("akst", -9),
    ("hst", -10),
];

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct TimeOfDay {
    /// At most 24 hours.
    pub since_midnight: TimeDelta,
    pub offset: Option<FixedOffset>,
}

/// Parses `14:30`, `2:30:15.5 p.m.`, `1430`, `14h30` or `2 PM`, with an optional offset.
pub fn parse_time(text: &str) -> Option<TimeOfDay> {
    let text = text.to_ascii_lowercase();
    let clock_length =
        text.find(|character| !matches!(character, '0'..='9' | ':' | '.' | ',' | 'h'));
    let clock = text[..clock_length.unwrap_or(text.len())].trim_end_matches('h');
    let suffix = text[clock.len()..]
        .replace(|character: char| character == '.' || character.is_whitespace(), "");

    let (hour, past_hour) = parse_clock(clock)?;
    let (hour, zone) = match (suffix.strip_prefix("am"), suffix.strip_prefix("pm"), hour) {
        (Some(zone), _, 0..=12) => (hour % 12, zone),
        (_, Some(zone), 1..=23) => (hour % 12 + 12, zone),
        // Alone, "5" could be an hour, a duration, or 0005 without its zeros.
        (None, None, _) if clock.len() > 2 => (hour, suffix.as_str()),
        _ => return None,
    };
    let since_midnight = TimeDelta::hours(hour.into()) + past_hour;
    let offset = match zone {
        "" | "h" | "hrs" | "hours" => None,
        _ => Some(parse_offset(zone)?),
    };
    // 24:00 ends the day. Systems disagree on the day of 24:22, so it is rejected.
    (since_midnight <= TimeDelta::days(1)).then_some(TimeOfDay { since_midnight, offset })
}

/// Returns the hour and the time past it.
fn parse_clock(clock: &str) -> Option<(u32, TimeDelta)> {
    let parts: Vec<&str> = clock.split([':', '.', ',', 'h']).collect();
    let [hour, minute, second, fraction] = match (&parts[..], clock.len()) {
        ([_], 1..=2) => [clock, "00", "00", "0"],
        ([_], length @ 3..=4) => [&clock[..length - 2], &clock[length - 2..], "00", "0"],
        ([_], 6) => [&clock[..2], &clock[2..4], &clock[4..], "0"],
        (&[hour, minute], _) => [hour, minute, "00", "0"],
        // "12:30.55" is a spreadsheet's minutes and seconds.
        ([_, _, _], _) if clock.matches(':').count() == 1 => return None,
        (&[hour, minute, second], _) => [hour, minute, second, "0"],
        (&[hour, minute, second, fraction], _) if is_digits(fraction) => {
            [hour, minute, second, fraction]
        }
        _ => return None,
    };
    let parse_sexagesimal =
        |text: &str| parse_digits(text).filter(|&value| text.len() == 2 && value < 60);
    let seconds = parse_sexagesimal(minute)? * 60 + parse_sexagesimal(second)?;
    let microseconds = parse_digits(&format!("{fraction:0<6.6}"))?;
    Some((parse_digits(hour)?, TimeDelta::new(seconds.into(), microseconds * 1000)?))
}

fn parse_offset(zone: &str) -> Option<FixedOffset> {
    if let Some((_, hours)) = ZONE_ABBREVIATIONS.iter().find(|(name, _)| *name == zone) {
        return FixedOffset::east_opt(hours * 3600);
    }
    let offset = zone.trim_start_matches("utc").trim_start_matches("gmt");
    let (hours, past_hour) =
        parse_clock(offset.strip_prefix(['+', '-']).filter(|rest| rest.is_ascii())?)?;
    let seconds = i32::try_from((TimeDelta::hours(hours.into()) + past_hour).num_seconds()).ok()?;
    FixedOffset::east_opt(if offset.starts_with('-') { -seconds } else { seconds })
        .filter(|_| hours <= 14)
}
