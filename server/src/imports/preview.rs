//! Describes an import's plan without writing any record.

use std::collections::BTreeSet;
use std::sync::Arc;

use uuid::Uuid;

use super::models::{
    Import, ImportAnalysis, ImportColumn, ImportPreview, ImportSettingsRequest, ImportStatus,
};
use super::planning::{PlanCounts, build_plan};
use super::proposal::list_sample_values;
use super::provenance::RecordTable;
use super::queries;
use super::records::{Record, call_for_entity_type};
use super::run::build_running_error;
use super::settings::{Source, load_source};
use crate::database::retry_on_deadlock;
use crate::http::ApiResult;
use crate::members::CurrentMember;
use crate::state::AppState;

const SAMPLE_VALUE_COUNT: usize = 3;
const SAMPLE_RECORD_COUNT: usize = 5;
const MAX_LISTED_STATIONS: usize = 100;

pub async fn build_preview(
    state: &AppState,
    member: &CurrentMember,
    id: Uuid,
    request: ImportSettingsRequest,
) -> ApiResult<ImportPreview> {
    let department_id = member.department_id;
    let import = get_idle_import(state, department_id, id).await?;
    let source = load_source(state, member, &import, request).await?;
    let (analysis, counts) =
        call_for_entity_type!(import.entity_type, analyze_source(state, &source))?;

    // A run that started during the analysis has stored its own settings and counts.
    if get_idle_import(state, department_id, id).await?.status != import.status {
        return Err(build_running_error(id));
    }
    retry_on_deadlock(async || {
        let connection = &mut state.pool.acquire().await?;
        Ok(queries::update_plan(connection, department_id, id, &source.settings, counts).await?)
    })
    .await?;
    Ok(ImportPreview { import: queries::get_import(state, department_id, id).await?, analysis })
}

async fn get_idle_import(state: &AppState, department_id: Uuid, id: Uuid) -> ApiResult<Import> {
    let import = queries::get_import(state, department_id, id).await?;
    match import.status {
        ImportStatus::Running | ImportStatus::Undoing => Err(build_running_error(id)),
        _ => Ok(import),
    }
}

async fn analyze_source<R: Record>(
    state: &AppState,
    source: &Arc<Source>,
) -> ApiResult<(ImportAnalysis, PlanCounts)> {
    let plan = build_plan::<R>(state, source).await?;
    let references = plan.records.iter().flat_map(R::list_references);
    let station_names: BTreeSet<&String> = references
        .filter(|reference| reference.is_new && reference.table == RecordTable::Stations)
        .map(|station| &station.name)
        .collect();

    let analysis = ImportAnalysis {
        header_row: source.settings.header_row,
        columns: (0..source.column_count).map(|index| describe_column(source, index)).collect(),
        fields: source.entity_type.list_fields(),
        mapping: source.settings.mapping.clone(),
        missing_fields: source.list_missing_fields(),
        date_order: plan.profile.date_order,
        is_date_order_ambiguous: plan.profile.is_date_order_ambiguous,
        type_values: plan.profile.list_type_values(),
        new_station_names: station_names.into_iter().take(MAX_LISTED_STATIONS).cloned().collect(),
        sample_records: plan
            .records
            .iter()
            .take(SAMPLE_RECORD_COUNT)
            .map(R::build_sample)
            .collect(),
        errors: plan.listed_errors,
    };
    Ok((analysis, plan.counts))
}

fn describe_column(source: &Source, index: usize) -> ImportColumn {
    let values = list_sample_values(&source.sample_rows, index).into_iter();
    ImportColumn {
        name: source.get_column_name(index),
        sample_values: values.take(SAMPLE_VALUE_COUNT).map(|text| format!("{text:.100}")).collect(),
    }
}
