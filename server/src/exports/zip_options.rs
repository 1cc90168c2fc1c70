use chrono::{Datelike, NaiveDateTime, Timelike};
use zip::write::SimpleFileOptions;

/// Returns the options of an entry that was modified at the local `time`. The default is in 1980.
pub fn build_zip_options(time: NaiveDateTime) -> SimpleFileOptions {
    let [month, day, hour, minute, second] =
        [time.month(), time.day(), time.hour(), time.minute(), time.second()]
            .map(|part| part as u8);
    let modified_at =
        zip::DateTime::from_date_and_time(time.year() as u16, month, day, hour, minute, second);
    SimpleFileOptions::default().last_modified_time(modified_at.unwrap_or_default())
}
