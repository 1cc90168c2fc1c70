mod calendar;
mod lifecycle;
mod notifications;
mod records;
mod stations;
mod status_changes;
