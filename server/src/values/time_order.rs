use chrono::{DateTime, Utc};

use crate::http::{FieldError, FieldErrorCode};

/// Returns an error on each of `fields` whose time precedes that of any field before it.
pub fn find_time_order_errors(fields: &[(&str, Option<DateTime<Utc>>)]) -> Vec<FieldError> {
    let given: Vec<_> = fields.iter().filter_map(|&(field, time)| Some((field, time?))).collect();
    let mut errors = Vec::new();
    for (index, (field, time)) in given.iter().enumerate() {
        if let Some((other_field, other_time)) =
            given[..index].iter().rfind(|(_, other)| time < other)
        {
            let message = format!("({time:?}) must not precede {other_field} ({other_time:?})");
            errors.push(FieldError::new(field, FieldErrorCode::OutOfOrder, message));
        }
    }
    errors
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn find_invalid_fields(seconds: [Option<i64>; 4]) -> Vec<String> {
        let times = seconds.map(|second| DateTime::from_timestamp(second?, 0));
        let fields: Vec<_> =
            ["first", "second", "third", "fourth"].into_iter().zip(times).collect();
        find_time_order_errors(&fields).into_iter().map(|error| error.field).collect()
    }

    #[test]
    fn times_are_compared_across_an_omitted_one() {
        assert_eq!(find_invalid_fields([Some(10), None, Some(5), None]), ["third"]);
    }

    proptest! {
        #[test]
        fn no_errors_exactly_when_the_given_times_are_sorted(
            seconds in prop::array::uniform4(prop::option::of(0..5_i64))
        ) {
            let is_sorted = seconds.iter().flatten().is_sorted();

            prop_assert_eq!(find_invalid_fields(seconds).is_empty(), is_sorted);
        }
    }
}
