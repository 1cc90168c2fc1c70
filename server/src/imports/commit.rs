//! Inserts the records of an import's plan.

use std::collections::HashSet;
use std::sync::Arc;

use actix_web::rt::Runtime;
use actix_web::web::Data;
use sqlx::Connection;
use uuid::Uuid;

use super::fields::ImportEntityType;
use super::models::{Import, ImportSettingsRequest, ImportStatus};
use super::planning::build_plan;
use super::provenance::insert_provenance;
use super::queries;
use super::records::references::insert_new_references;
use super::records::{Record, call_for_entity_type};
use super::run::{BATCH_SIZE, Run};
use super::settings::{Source, load_source};
use crate::activity::ActivityAction;
use crate::cpu_tasks::run_cpu_task;
use crate::database::{open_connection, retry_on_deadlock};
use crate::http::{ApiError, ApiResult, FieldError, FieldErrorCode};
use crate::media::storage::require_free_space;
use crate::members::CurrentMember;
use crate::search::indexing::index_pending_incidents;
use crate::state::AppState;

/// Searches slow down as pending incidents accumulate.
const RECORDS_PER_INDEXING: usize = 32 * BATCH_SIZE;

pub async fn start_import(
    state: &Data<AppState>,
    member: &CurrentMember,
    id: Uuid,
    request: ImportSettingsRequest,
) -> ApiResult<()> {
    let import = queries::get_import(state, member.department_id, id).await?;
    let source = load_source(state, member, &import, request).await?;
    if let Some(field) = source.list_missing_fields().first() {
        let message = format!("must have a column for {field}");
        return Err(FieldError::new("mapping", FieldErrorCode::Required, message).into());
    }

    require_free_space(&state.config.media_directory).await?;
    let actor = member.as_actor();
    if let Some(run) = Run::acquire_lease(state, actor, id, ImportStatus::Running).await? {
        run.clone().spawn_work(ImportStatus::Completed, async move {
            call_for_entity_type!(import.entity_type, import_records(&run, &import, &source))
        });
    }
    Ok(())
}

async fn import_records<R: Record>(
    run: &Run,
    import: &Import,
    source: &Arc<Source>,
) -> ApiResult<()> {
    let plan = build_plan::<R>(&run.state, source).await?;
    let Source { department_id, settings, .. } = &**source;
    run.run_transaction(async |connection| {
        queries::update_plan(connection, *department_id, import.id, settings, plan.counts).await
    })
    .await?;

    let mut writer =
        BatchWriter { run, import, has_activity: false, reference_ids: HashSet::new() };
    for records in plan.records.chunks(RECORDS_PER_INDEXING) {
        // Indexes the previous records meanwhile. `try_join!` would cancel a query on an error.
        let (insertion, indexing) =
            tokio::join!(writer.insert_records(records), update_search_index(run, import));
        insertion.and(indexing)?;
    }
    update_search_index(run, import).await
}

struct BatchWriter<'a> {
    run: &'a Run,
    import: &'a Import,
    has_activity: bool,
    /// The new stations and units that earlier batches have inserted.
    reference_ids: HashSet<Uuid>,
}

impl BatchWriter<'_> {
    async fn insert_records<R: Record>(&mut self, records: &[R]) -> ApiResult<()> {
        for batch in records.chunks(BATCH_SIZE) {
            self.insert_batch(batch).await?;
            self.has_activity = true;
        }
        Ok(())
    }

    async fn insert_batch<R: Record>(&mut self, records: &[R]) -> ApiResult<()> {
        let Self { run, import, has_activity, .. } = *self;
        let references = records.iter().flat_map(R::list_references);
        let new_references: Vec<_> = references
            .filter(|reference| reference.is_new && self.reference_ids.insert(reference.id))
            .collect();

        run.run_transaction(async |connection| {
            if !has_activity {
                run.record_activity(connection, ActivityAction::RecordsImported, import).await?;
            }
            run.add_counts(connection, records.len(), 0).await?;
            let keys = records.iter().map(|record| (record.id(), Some(record.build_key())));
            insert_provenance(connection, run, import.entity_type.into(), keys.collect()).await?;
            insert_new_references(connection, run, &new_references).await?;
            // Last, because incidents hold the lock on their number sequence until the commit.
            R::insert_records(connection, run, records).await
        })
        .await
    }
}

/// Runs on a thread and a connection of its own, so that it delays neither inserts nor requests.
async fn update_search_index(run: &Run, import: &Import) -> ApiResult<()> {
    if import.entity_type != ImportEntityType::Incident {
        return Ok(());
    }
    let (options, monitor) =
        (run.state.config.database.clone(), run.state.database_monitor.clone());
    let department_id = run.actor.department_id;
    run_cpu_task(move || {
        let indexing = retry_on_deadlock(async || {
            let mut connection = open_connection(&options).await?;
            index_pending_incidents(&mut connection, department_id).await?;
            Ok(connection.close().await?)
        });
        Runtime::new().map_err(ApiError::internal)?.block_on(monitor.cancel_on_outage(indexing))
    })
    .await
}
