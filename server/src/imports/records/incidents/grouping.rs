//! Combines the rows of one incident, wherever they are in the file.

use std::collections::{HashMap, HashSet};

use chrono::Datelike;

use super::times::UnitTimes;
use super::{Assignment, IncidentRecord};
use crate::imports::fields::ImportField;
use crate::imports::models::ImportErrorCode;
use crate::imports::planning::ParsedRows;
use crate::imports::planning::row_reader::CellError;
use crate::imports::settings::Source;
use crate::values::LongText;

pub fn merge_rows(source: &Source, rows: &mut ParsedRows<IncidentRecord>) {
    if let Some(column_index) = source.find_column(ImportField::UnitNumber) {
        reject_related_rows(rows, column_index);
    }
    for record in &mut rows.records {
        // A cell's list can name a unit twice.
        let assignments: Vec<Assignment> = record.assignments.drain(..).collect();
        add_assignments(record, assignments);
    }
    rows.records.sort_unstable_by_key(|row| (row.group_key, row.opened_at, row.row_number));
    if let Some(column_index) = source.find_column(ImportField::Notes) {
        reject_overlong_notes(rows, column_index);
    }
    rows.records.dedup_by(|row, incident| {
        if !is_same_incident(incident, row) {
            return false;
        }
        let unit_count = incident.assignments.len();
        merge_row(incident, row);
        rows.repeated_row_count += usize::from(incident.assignments.len() == unit_count);
        true
    });
}

/// Numbers restart each year, and in some departments more often, so a number identifies an
/// incident only on adjacent days. Across New Year, the address must match too.
fn is_same_incident(left: &IncidentRecord, right: &IncidentRecord) -> bool {
    left.group_key == right.group_key
        && (left.opened_on - right.opened_on).num_days().abs() <= 1
        && (left.opened_on.year() == right.opened_on.year()
            || (left.has_unit && left.address == right.address))
}

/// Rejects all the rows of an incident along with one unit's row. An import never changes a stored
/// incident, so the corrected row could not be added to it afterwards. A row without a readable date
/// can belong to any incident with its number.
fn reject_related_rows(rows: &mut ParsedRows<IncidentRecord>, column_index: usize) {
    let mut rejected_by_key = HashMap::<_, HashMap<_, _>>::new();
    for rejected in rows.rejected_records.iter().filter(|row| row.has_unit) {
        rejected_by_key.entry(rejected.group_key).or_default().insert(rejected.opened_on, rejected);
    }
    rows.records.retain(|row| {
        let mut candidates =
            rejected_by_key.get(&row.group_key).into_iter().flat_map(HashMap::values);
        let is_related = rows.rejected_group_keys.contains(&row.group_key)
            || candidates.any(|rejected| is_same_incident(rejected, row));
        if is_related {
            let code = ImportErrorCode::RelatedRowRejected;
            rows.errors.push(CellError { row_number: row.row_number, column_index, code });
        }
        !is_related
    });
}

/// Rejects each incident whose rows' notes are too long together. Its rows must be adjacent.
fn reject_overlong_notes(rows: &mut ParsedRows<IncidentRecord>, column_index: usize) {
    let mut rejected_row_numbers = HashSet::new();
    let mut remaining = &rows.records[..];
    while let Some(first) = remaining.first() {
        let row_count = remaining.iter().take_while(|row| is_same_incident(first, row)).count();
        let (group, rest) = remaining.split_at(row_count);
        let notes = group.iter().try_fold(String::new(), append_notes);
        if notes.is_none() {
            rejected_row_numbers.extend(group.iter().map(|row| row.row_number));
        }
        remaining = rest;
    }
    rows.records.retain(|row| !rejected_row_numbers.contains(&row.row_number));
    rows.errors.extend(rejected_row_numbers.into_iter().map(|row_number| CellError {
        row_number,
        column_index,
        code: ImportErrorCode::TooLong,
    }));
}

/// Returns `None` if the result exceeds the length of a `LongText`.
fn append_notes(notes: String, row: &IncidentRecord) -> Option<String> {
    if notes.contains(&row.notes) {
        return Some(notes);
    }
    LongText::try_from(format!("{notes}\n\n{}", row.notes)).ok().map(Into::into)
}

/// The earliest row's values take precedence, and later rows supply those that it lacks.
fn merge_row(incident: &mut IncidentRecord, row: &mut IncidentRecord) {
    incident.incident_type = incident.incident_type.or(row.incident_type);
    incident.address = incident.address.take().or(row.address.take());
    incident.coordinates = incident.coordinates.or(row.coordinates);
    incident.station = incident.station.take().or(row.station.take());
    incident.closed_at = incident.closed_at.max(row.closed_at);
    if let Some(notes) = append_notes(incident.notes.clone(), row) {
        incident.notes = notes;
    }
    add_assignments(incident, std::mem::take(&mut row.assignments));
}

fn add_assignments(incident: &mut IncidentRecord, assignments: Vec<Assignment>) {
    for assignment in assignments {
        match incident.assignments.iter_mut().find(|other| other.unit.id == assignment.unit.id) {
            Some(other) => other.times = merge_times(other.times, assignment.times),
            None => incident.assignments.push(assignment),
        }
    }
}

/// Gives a unit that was dispatched twice its earliest times and its latest cleared time, without
/// any that would be out of order with its arrival.
fn merge_times(left: UnitTimes, right: UnitTimes) -> UnitTimes {
    let find_earliest = |index: usize, limit: Option<_>| {
        let earliest = left[index].into_iter().chain(right[index]).min();
        earliest.filter(|&time| limit.is_none_or(|limit| time <= limit))
    };
    let on_scene = find_earliest(2, None);
    let en_route = find_earliest(1, on_scene);
    let dispatched = find_earliest(0, en_route.or(on_scene));
    let cleared =
        left[3].max(right[3]).filter(|&time| Some(time) >= on_scene.or(en_route).or(dispatched));
    [dispatched, en_route, on_scene, cleared]
}
