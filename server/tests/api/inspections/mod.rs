mod follow_ups;
mod notice;
mod records;
