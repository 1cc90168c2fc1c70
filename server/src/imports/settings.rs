//! How an import's table is read: the proposal, with the admin's changes.

use std::collections::BTreeMap;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::added_columns::count_added_columns;
use super::fields::{ImportEntityType, ImportField};
use super::models::{DateOrder, Import, ImportSettingsRequest};
use super::proposal::{find_header_row, propose_mapping};
use super::queries;
use super::storage::{ImportFiles, build_expiry_error};
use super::table::{Row, read_rows};
use crate::cpu_tasks::run_cpu_task;
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::incidents::models::IncidentType;
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::time_zone::TimeZone;

/// The rows in which the header is found and from which sample values are taken.
const LEADING_ROW_COUNT: usize = 100;

/// The column index of each mapped field.
pub type Mapping = BTreeMap<ImportField, usize>;

#[derive(Default, Serialize, Deserialize)]
pub struct Settings {
    pub header_row: Option<u32>,
    pub mapping: Mapping,
    /// Only an admin's choice. Without one, the order is inferred from the file.
    pub date_order: Option<DateOrder>,
    /// Only an admin's choices. Other values are classified by their text.
    pub type_mapping: BTreeMap<String, IncidentType>,
}

/// A stored table with everything that is needed to read it.
pub struct Source {
    pub department_id: Uuid,
    pub time_zone: TimeZone,
    pub now: DateTime<Utc>,
    pub entity_type: ImportEntityType,
    pub files: ImportFiles,
    pub settings: Settings,
    pub header: Option<Row>,
    pub column_count: usize,
    pub sample_rows: Vec<Row>,
}

/// Applies `request` to the stored settings or, for a new import, to the proposed ones.
pub async fn load_source(
    state: &AppState,
    member: &CurrentMember,
    import: &Import,
    request: ImportSettingsRequest,
) -> ApiResult<Arc<Source>> {
    let now = state.clock.now();
    if import.file_expires_at.is_none_or(|expires_at| expires_at <= now) {
        return Err(build_expiry_error());
    }
    let (department_id, time_zone) = (member.department_id, member.time_zone.clone());
    let entity_type = import.entity_type;
    let files = ImportFiles::new(&state.config.media_directory, department_id, import.id);
    let stored = queries::find_settings(state, department_id, import.id).await?;

    run_cpu_task(move || {
        let rows = read_rows(&files.table_path())?.take(LEADING_ROW_COUNT);
        let mut rows = rows.collect::<ApiResult<Vec<Row>>>()?;
        let previous_header_row = stored.as_ref().map(|settings| settings.header_row);
        let header_row = request.header_row.or(previous_header_row);
        let header_row = header_row.unwrap_or_else(|| find_header_row(entity_type, &rows));
        let header = header_row.map(|number| extract_header(&mut rows, number)).transpose()?;

        let mut settings = Settings { header_row, ..stored.unwrap_or_default() };
        if let Some(mapping) = request.mapping {
            settings.mapping = mapping;
        } else if previous_header_row != Some(header_row) {
            settings.mapping = propose_mapping(entity_type, header.as_ref(), &rows);
        }
        settings.date_order = request.date_order.or(settings.date_order);
        settings.type_mapping.extend(request.type_mapping.unwrap_or_default());

        let column_count = count_columns(header.as_ref(), &rows);
        validate_mapping(&settings.mapping, entity_type, column_count)?;
        Ok(Arc::new(Source {
            department_id,
            time_zone,
            now,
            entity_type,
            files,
            settings,
            header,
            column_count,
            sample_rows: rows,
        }))
    })
    .await
}

/// Removes the header, and the rows above it, from `rows`.
fn extract_header(rows: &mut Vec<Row>, number: u32) -> Result<Row, FieldError> {
    let header = rows.iter().find(|row| row.number == number).cloned();
    rows.retain(|row| row.number > number);
    header.ok_or_else(|| {
        let message =
            format!("({number}) must be among the first {LEADING_ROW_COUNT} non-empty rows");
        FieldError::new("headerRow", FieldErrorCode::InvalidValue, message)
    })
}

/// A column past the header counts only if most rows have it. In a few rows, it is the result of
/// an unquoted separator. The header of a file of rejected rows names every column.
fn count_columns(header: Option<&Row>, rows: &[Row]) -> usize {
    let mut cell_counts: Vec<usize> = rows.iter().map(Row::cell_count).collect();
    cell_counts.sort_unstable();
    let Some(header) = header else { return cell_counts.pop().unwrap_or_default() };
    if count_added_columns(Some(header)) > 0 {
        return header.cell_count();
    }
    let median = cell_counts.get(cell_counts.len().saturating_sub(1) / 2);
    header.cell_count().max(median.copied().unwrap_or_default())
}

fn validate_mapping(
    mapping: &Mapping,
    entity_type: ImportEntityType,
    column_count: usize,
) -> Result<(), FieldError> {
    for (field, &index) in mapping {
        let message = if !entity_type.list_fields().contains(field) {
            format!("is not a field of entityType {entity_type}")
        } else if index >= column_count {
            format!("({index}) must be less than the column count ({column_count})")
        } else {
            continue;
        };
        let path = format!("mapping.{field}");
        return Err(FieldError::new(&path, FieldErrorCode::InvalidValue, message));
    }
    Ok(())
}

impl Source {
    /// Returns the rows below the header, without the copies of it that a paginated report has.
    pub fn read_data_rows(&self) -> ApiResult<impl Iterator<Item = ApiResult<Row>>> {
        let is_data = |row: &Row| {
            self.header.as_ref().is_none_or(|header| {
                row.number > header.number && !row.iter_cells().eq(header.iter_cells())
            })
        };
        Ok(read_rows(&self.files.table_path())?
            .filter(move |row| row.as_ref().map_or(true, is_data)))
    }

    pub fn find_column(&self, field: ImportField) -> Option<usize> {
        self.settings.mapping.get(&field).copied()
    }

    pub fn get_column_name(&self, index: usize) -> String {
        match self.header.as_ref().map(|header| header.get_cell(index)) {
            None | Some("") => format_column_letters(index),
            Some(name) => format!("{name:.100}"),
        }
    }

    pub fn list_missing_fields(&self) -> Vec<ImportField> {
        let groups = self.entity_type.list_required_groups().iter();
        groups
            .filter(|group| group.iter().all(|&field| self.find_column(field).is_none()))
            .map(|group| group[0])
            .collect()
    }
}

/// Returns `A` for 0, `Z` for 25 and `AA` for 26.
fn format_column_letters(index: usize) -> String {
    let mut letters = (index / 26).checked_sub(1).map(format_column_letters).unwrap_or_default();
    letters.push(char::from(b'A' + (index % 26) as u8));
    letters
}
