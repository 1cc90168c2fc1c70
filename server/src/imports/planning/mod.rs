//! Turns a table into the records to insert, the counts and the rejected rows.

mod digit_times;
pub mod duplicates;
mod profile;
mod rejected_rows;
pub mod row_reader;
pub mod row_times;

use std::collections::HashSet;
use std::sync::Arc;

use tokio::sync::Semaphore;

use self::duplicates::{DuplicateKey, DuplicateMatcher};
use self::profile::{TableProfile, build_profile};
use self::rejected_rows::write_rejected_rows;
use self::row_reader::{CellError, RowReader};
use super::models::ImportRowError;
use super::reading::validate_size;
use super::records::Record;
use super::records::references::References;
use super::settings::Source;
use crate::cpu_tasks::run_cpu_task;
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;

/// Parsing takes a core, and memory in proportion to the file. The limit keeps several uploads or
/// previews from delaying other requests.
pub static PARSING_PERMITS: Semaphore = Semaphore::const_new(2);

/// One cell can list a hundred units, and each takes far more memory than its name.
const MAX_REFERENCE_COUNT: usize = 4_000_000;
const MAX_NEW_REFERENCE_COUNT: usize = 100_000;

pub struct Plan<R> {
    /// The records that the department does not have yet, in the order of insertion.
    pub records: Vec<R>,
    pub counts: PlanCounts,
    pub profile: TableProfile,
    pub listed_errors: Vec<ImportRowError>,
}

#[derive(Clone, Copy)]
pub struct PlanCounts {
    pub row_count: u32,
    pub new_count: u32,
    pub skipped_count: u32,
    pub error_count: u32,
}

/// One record for each row, until `Record::merge_rows` combines them.
pub struct ParsedRows<R> {
    pub records: Vec<R>,
    /// What could be read of the rejected rows.
    pub rejected_records: Vec<R>,
    /// The `Record::read_group_key` of each rejected row that gave no record.
    pub rejected_group_keys: HashSet<DuplicateKey>,
    pub errors: Vec<CellError>,
    pub repeated_row_count: usize,
}

pub async fn build_plan<R: Record>(state: &AppState, source: &Arc<Source>) -> ApiResult<Plan<R>> {
    let _permit = PARSING_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let references = References::load(&mut *state.pool.acquire().await?, source).await?;
    let shared_source = Arc::clone(source);
    let (mut plan, mut matcher) = run_cpu_task(move || {
        let plan = read_table::<R>(&shared_source, references)?;
        let matcher = DuplicateMatcher::new(&plan.records);
        Ok((plan, matcher))
    })
    .await?;

    let mut connection = state.pool.acquire().await?;
    R::match_stored_records(&mut connection, source, &plan.records, &mut matcher).await?;
    let duplicate_count = matcher.remove_matched_records(&mut plan.records) as u32;
    plan.counts.new_count -= duplicate_count;
    plan.counts.skipped_count += duplicate_count;
    Ok(plan)
}

fn read_table<R: Record>(source: &Source, mut references: References) -> ApiResult<Plan<R>> {
    let profile = build_profile(source)?;
    let mut parsed = ParsedRows {
        records: Vec::with_capacity(profile.row_count as usize),
        rejected_records: Vec::new(),
        rejected_group_keys: HashSet::new(),
        errors: Vec::new(),
        repeated_row_count: 0,
    };
    if source.list_missing_fields().is_empty() {
        let mut reference_count = 0;
        for row in source.read_data_rows()? {
            let row = row?;
            let mut reader = RowReader::new(source, &profile, &mut references, &row);
            let record = reader.validate_shape().and_then(|()| R::parse_row(&mut reader));
            reference_count += record.iter().flat_map(R::list_references).count();
            validate_reference_counts(reference_count, reader.references)?;
            if reader.errors.is_empty() {
                parsed.records.extend(record);
            } else {
                match record {
                    Some(record) => parsed.rejected_records.push(record),
                    None => parsed.rejected_group_keys.extend(R::read_group_key(&reader)),
                }
                parsed.errors.append(&mut reader.errors);
            }
        }
    }
    R::merge_rows(source, &mut parsed);
    R::sort_records(&mut parsed.records);

    parsed.errors.sort_by_key(|error| (error.row_number, error.column_index));
    let errors_by_row: Vec<&[CellError]> =
        parsed.errors.chunk_by(|left, right| left.row_number == right.row_number).collect();
    let counts = PlanCounts {
        row_count: profile.row_count,
        new_count: parsed.records.len() as u32,
        skipped_count: parsed.repeated_row_count as u32,
        error_count: errors_by_row.len() as u32,
    };
    let listed_errors = write_rejected_rows(source, &profile, &errors_by_row)?;
    Ok(Plan { records: parsed.records, counts, profile, listed_errors })
}

fn validate_reference_counts(reference_count: usize, references: &References) -> ApiResult<()> {
    validate_size(reference_count, MAX_REFERENCE_COUNT, "references to units and stations")?;
    let new_count =
        references.units.count_new_references() + references.stations.count_new_references();
    validate_size(new_count, MAX_NEW_REFERENCE_COUNT, "new units and stations")
}
