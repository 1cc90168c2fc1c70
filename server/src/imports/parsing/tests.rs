use chrono::{DateTime, FixedOffset, NaiveDateTime, NaiveTime};
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

use super::coordinates::{parse_degrees, parse_point};
use super::date_order::{DATE_ORDERS, DateOrderEvidence};
use super::date_time::parse_date_time;
use super::incident_type::classify_incident_type;
use super::text::{normalize_person_name, normalize_text};
use crate::imports::models::DateOrder::{self, *};
use crate::incidents::models::IncidentType::*;

/// A format whose reading does not depend on the order is paired with the opposite one.
const DATE_FORMATS: &[(&str, DateOrder)] = &[
    ("%Y-%m-%d", DayMonthYear),
    ("%Y/%-m/%-d", DayMonthYear),
    ("%Y%m%d", DayMonthYear),
    ("%B %-d, %Y", DayMonthYear),
    ("%a, %-d %b %Y", MonthDayYear),
    ("%d-%b-%y", MonthDayYear),
    ("%d%b%Y", MonthDayYear),
    ("%m/%d/%Y", MonthDayYear),
    ("%-m/%-d/%y", MonthDayYear),
    ("%m%d%Y", MonthDayYear),
    ("%d/%m/%Y", DayMonthYear),
    ("%d.%m.%y", DayMonthYear),
    ("%y-%m-%d", YearMonthDay),
];
const TIME_FORMATS: &[&str] =
    &["%H:%M", "%-H:%M:%S", "%H:%M:%S%.3f", "%I:%M:%S %p", "%-I:%M%P", "%H%M", "%Hh%M", "%H.%M"];

/// Whole minutes from 1950 to 2049, the range of two-digit years.
fn generate_local_time() -> impl Strategy<Value = NaiveDateTime> {
    (-10_500_000..42_000_000_i64)
        .prop_map(|minutes| DateTime::from_timestamp(minutes * 60, 0).unwrap().naive_utc())
}

fn parse_local_time(text: &str, order: DateOrder) -> Option<NaiveDateTime> {
    let parts = parse_date_time(text, order)?;
    Some(parts.date?.and_time(NaiveTime::MIN) + parts.time?.since_midnight)
}

fn infer_order(values: &[&str], time_zone_name: &str) -> (DateOrder, bool) {
    let mut evidence = DateOrderEvidence::default();
    values.iter().for_each(|value| evidence.add_value(value));
    evidence.infer_order(time_zone_name)
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 2000,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn formatted_date_parses_to_itself(
        time in generate_local_time(),
        (format, order) in select(DATE_FORMATS),
    ) {
        let parts = parse_date_time(&time.format(format).to_string(), order).unwrap();

        prop_assert_eq!((parts.date, parts.time), (Some(time.date()), None));
    }

    #[test]
    fn formatted_time_parses_to_itself(
        time in generate_local_time(),
        format in select(TIME_FORMATS),
    ) {
        let parts = parse_date_time(&time.format(format).to_string(), MonthDayYear).unwrap();

        prop_assert_eq!(parts.date, None);
        prop_assert_eq!(parts.time.unwrap().since_midnight, time.time() - NaiveTime::MIN);
    }

    #[test]
    fn formatted_date_and_time_parse_to_themselves(
        time in generate_local_time(),
        (date_format, order) in select(DATE_FORMATS),
        separator in select(&[" ", "T", ", ", " at "][..]),
        time_format in select(TIME_FORMATS),
    ) {
        let text = time.format(&[date_format, separator, time_format].concat()).to_string();

        prop_assert_eq!(parse_local_time(&text, order), Some(time), "{}", text);
    }

    #[test]
    fn formatted_offset_parses_to_itself(
        time in generate_local_time(),
        quarter_hours in -48..=56,
        format in select(&["%FT%T%:z", "%D %r %z", "%F %R GMT%z"][..]),
    ) {
        let offset = FixedOffset::east_opt(quarter_hours * 900).unwrap();
        let text = time.and_local_timezone(offset).unwrap().format(format).to_string();

        let parts = parse_date_time(&text, MonthDayYear).unwrap();

        prop_assert_eq!(parts.time.unwrap().offset, Some(offset));
    }

    #[test]
    fn order_inferred_as_unambiguous_reads_every_date_correctly(
        times in prop::collection::vec(generate_local_time(), 1..4),
        (format, _) in select(DATE_FORMATS),
    ) {
        let texts: Vec<String> = times.iter().map(|time| time.format(format).to_string()).collect();
        let values: Vec<&str> = texts.iter().map(String::as_str).collect();

        let (order, is_ambiguous) = infer_order(&values, "America/Chicago");

        for (value, time) in values.iter().zip(times) {
            let date = parse_date_time(value, order).and_then(|parts| parts.date);
            prop_assert!(is_ambiguous || date == Some(time.date()), "{}", value);
        }
    }

    #[test]
    fn formatted_point_parses_to_itself(
        lat in -90.0..90.0_f64,
        lng in -180.0..180.0_f64,
        (template, decimal_mark) in select(&[
            ("(y, x)", "."), ("y,x", "."), ("y x", "."), ("POINT (x y)", "."), ("point(x y)", "."),
            ("y; x", ","), ("(y, x)", ","), ("y x", ","),
        ][..]),
    ) {
        let [y, x] = [lat, lng].map(|degrees| degrees.to_string().replace('.', decimal_mark));
        let text = template.replace('y', &y).replace('x', &x);

        prop_assert_eq!(parse_point(&text), Some((lat, lng)), "{}", text);
    }

    #[test]
    fn no_text_panics_a_parser(text in "[-+0-9:./, TZhapmé°٣]{0,24}|\\PC{0,12}|[0-9]{1,15}") {
        for order in DATE_ORDERS {
            parse_date_time(&text, order);
            parse_date_time(&format!("2024-01-02 03:04{text}"), order);
        }
        parse_point(&text);
        classify_incident_type(&text);
    }
}

#[test]
fn uncommon_spellings_of_one_time_are_read() {
    let expected = "2024-09-03T00:00:00".parse().ok();
    for text in [
        "2024-09-02 24:00",
        "Tuesday, Sept. 3rd, 2024 12 a.m.",
        "45538.0",
        "090320240000",
        "20240903000000",
        "1725321600",
        "1725321600000",
        "9/3/2024 12:00\u{202f}AM",
    ] {
        assert_eq!(parse_local_time(text, MonthDayYear), expected, "{text}");
    }
}

#[test]
fn impossible_or_uncertain_values_are_rejected() {
    for text in [
        "02/30/2024",
        "2011-10-24T24:22:00+0000",
        "13:05 AM",
        "14:60",
        "3/4",
        "May 2024",
        "5",
        "1/2/1899",
        "2024-01-02 10:00 IST",
        "09:00-10:00",
        "12:30.55",
        "13.05.24",
        "soon",
    ] {
        assert_eq!(parse_date_time(text, MonthDayYear), None, "{text}");
    }
}

#[test]
fn date_order_follows_the_values_and_then_the_time_zone() {
    for (values, zone, expected) in [
        (["01/02/2024", "13/02/2024"], "America/Chicago", (DayMonthYear, false)),
        (["01/02/2024", "02/13/2024"], "Europe/London", (MonthDayYear, false)),
        (["01/02/2024", "03/04/2024"], "America/Indiana/Knox", (MonthDayYear, true)),
        (["01/02/2024", "03/04/2024"], "America/Toronto", (DayMonthYear, true)),
        (["13/02/2024", "02/14/2024"], "America/Chicago", (MonthDayYear, true)),
        (["2024-01-02", "05/05/2024"], "America/Chicago", (MonthDayYear, false)),
    ] {
        assert_eq!(infer_order(&values, zone), expected, "{values:?} in {zone}");
    }
}

#[test]
fn degrees_are_read_with_hemispheres_and_minutes() {
    for text in ["-122,5", "−122.5", "122.5 W", "W122.5°", "122°30'W", "-122° 30′ 00″"] {
        assert_eq!(parse_degrees(text), Some(-122.5), "{text}");
    }
}

#[test]
fn incident_types_are_proposed_from_codes_and_descriptions() {
    for (text, expected) in [
        ("111 - Building fire", Fire),
        ("321", Ems),
        ("3520", Rescue),
        ("412 - Gas leak", Hazmat),
        ("553", Service),
        ("743 - Smoke detector activation, no fire", Other),
        ("FIRE ALARM", Other),
        ("2nd Alarm Fire", Fire),
        ("Medical alarm", Ems),
        ("CO alarm", Hazmat),
        ("MVA w/ injuries", Rescue),
        ("Lift assist", Service),
    ] {
        assert_eq!(classify_incident_type(text), expected, "{text}");
    }
}

#[test]
fn each_incident_type_is_proposed_for_its_own_name() {
    for incident_type in [Fire, Ems, Rescue, Hazmat, Service, Other] {
        assert_eq!(classify_incident_type(incident_type.label()), incident_type);
    }
}

#[test]
fn normalized_unit_numbers_keep_their_digit_groups() {
    assert_eq!(normalize_text("E-01"), normalize_text("e1"));
    assert_ne!(normalize_text("E1-1"), normalize_text("E11"));
}

#[test]
fn normalized_names_ignore_order_but_not_a_suffix() {
    assert_eq!(normalize_person_name("RUÍZ, Ana"), normalize_person_name("Ana Ruiz"));
    assert_eq!(normalize_person_name("Al Roy, Jr."), normalize_person_name("Al Roy Jr"));
    assert_ne!(normalize_person_name("Al Roy, Jr."), normalize_person_name("Al Roy"));
}
