mod calendar;
mod lifecycle;
mod records;
mod status_changes;
