use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::{Decode, Encode};
use utoipa::ToSchema;
use uuid::Uuid;

use super::fields::{ImportEntityType, ImportField};
use crate::database::impl_text_column;
use crate::incidents::models::IncidentType;

/// `undoing` and `undone` occur only after an undo request. An import or an undo that was
/// interrupted is `failed`, and can be requested again.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ImportStatus {
    Previewed,
    Running,
    Completed,
    Failed,
    Undoing,
    Undone,
}
impl_text_column!(ImportStatus);

/// How to read a date such as `01/02/03`. `year_first` applies only to two-digit years.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DateOrder {
    #[serde(rename = "month_first")]
    MonthDayYear,
    #[serde(rename = "day_first")]
    DayMonthYear,
    #[serde(rename = "year_first")]
    YearMonthDay,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Import {
    pub id: Uuid,
    pub entity_type: ImportEntityType,
    pub file_name: String,
    /// A workbook's further sheets with values. Each must be uploaded as a file of its own.
    pub unread_sheet_count: u32,
    pub status: ImportStatus,
    /// The file's rows, without its title, header and empty rows.
    pub row_count: u32,
    /// The value of `createdCount` once the import completes, so their ratio is the progress.
    pub planned_count: u32,
    pub created_count: u32,
    /// Records that the department already has, and rows that repeat an earlier row.
    pub skipped_count: u32,
    /// Rejected rows.
    pub error_count: u32,
    /// The created records that an undo deleted. The others were changed or are referenced.
    pub deleted_count: u32,
    pub created_at: DateTime<Utc>,
    pub created_by_name: String,
    /// When the uploaded file and its rejected rows will be deleted. Null once they are.
    #[schema(required)]
    pub file_expires_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportPreview {
    #[serde(flatten)]
    pub import: Import,
    #[serde(flatten)]
    pub analysis: ImportAnalysis,
}

/// How the file is read under the current settings.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportAnalysis {
    /// The row that names the columns, counted from 1. Null for a file without a header.
    #[schema(required)]
    pub header_row: Option<u32>,
    pub columns: Vec<ImportColumn>,
    /// The fields of this `entityType`, in display order.
    pub fields: Vec<ImportField>,
    /// The index in `columns` of each mapped field.
    pub mapping: BTreeMap<ImportField, usize>,
    /// Required fields that have no column. Until it is empty, no record is read.
    pub missing_fields: Vec<ImportField>,
    pub date_order: DateOrder,
    /// The file's dates do not determine `dateOrder`, so the user should confirm it.
    pub is_date_order_ambiguous: bool,
    /// The 500 most frequent values of the `type` column, most frequent first.
    pub type_values: Vec<ImportTypeValue>,
    /// The first 100 stations that the file names and the import will create.
    pub new_station_names: Vec<String>,
    /// The first 5 new records, as they will be stored.
    pub sample_records: Vec<ImportSampleRecord>,
    /// The first 100 errors, in row order. A row can have several.
    pub errors: Vec<ImportRowError>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportColumn {
    /// The header cell or, without one, the column's spreadsheet letter.
    pub name: String,
    /// Up to 3 distinct values from the first rows.
    pub sample_values: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportTypeValue {
    pub value: String,
    pub r#type: IncidentType,
    pub row_count: u32,
}

/// Values are text in the API's formats: RFC 3339 instants, `YYYY-MM-DD` dates and enum values.
/// Fields without a value are omitted.
#[derive(Serialize, ToSchema)]
pub struct ImportSampleRecord {
    pub values: BTreeMap<ImportField, String>,
    /// An incident's units, each with `unitNumber` and its times.
    pub units: Vec<BTreeMap<ImportField, String>>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRowError {
    /// The row as a spreadsheet numbers it: from 1, with title, header and empty rows.
    pub row: u32,
    /// The `name` of the column.
    pub column: String,
    /// The cell's first 100 characters.
    pub value: String,
    pub code: ImportErrorCode,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportErrorCode {
    Required,
    TooLong,
    InvalidDate,
    MissingDate,
    MissingTime,
    AmbiguousTime,
    NonexistentTime,
    InFuture,
    OutOfOrder,
    InvalidCoordinates,
    InvalidEmail,
    InvalidChoice,
    UnknownMember,
    AmbiguousMember,
    ExtraCells,
    SummaryRow,
    RelatedRowRejected,
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct ImportUpload {
    pub entity_type: ImportEntityType,
    /// CSV, TSV or XLSX, of at most 250 MiB. The first visible sheet that has values is read.
    #[schema(value_type = String, format = Binary)]
    pub file: UploadedFile,
}

pub struct UploadedFile {
    pub name: String,
    pub content: std::fs::File,
}

/// An omitted field keeps its value from the previous preview.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportSettingsRequest {
    /// Null for a file without a header. Without `mapping`, a change proposes a new mapping.
    #[serde(default, with = "double_option")]
    pub header_row: Option<Option<u32>>,
    /// Replaces the whole mapping: the index in `columns` of each field to read.
    pub mapping: Option<BTreeMap<ImportField, usize>>,
    pub date_order: Option<DateOrder>,
    /// The type for each `value` of `typeValues`. Values that are not named keep their type.
    pub type_mapping: Option<BTreeMap<String, IncidentType>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportInviteCounts {
    pub invited_count: usize,
    /// Members left uninvited by the daily limit. Repeating the request later invites them.
    pub remaining_count: usize,
}
