//! Deletes the records of an import that nobody has changed or referenced since.

use actix_web::web::Data;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::fields::ImportEntityType;
use super::models::{Import, ImportStatus};
use super::provenance::RecordTable;
use super::run::Run;
use super::{queries, undo_queries};
use crate::activity::ActivityAction;
use crate::database::retry_on_deadlock;
use crate::http::ApiResult;
use crate::members::CurrentMember;
use crate::search::indexing::reindex_time_range;
use crate::state::AppState;

pub async fn start_undo(state: &Data<AppState>, member: &CurrentMember, id: Uuid) -> ApiResult<()> {
    let import = queries::get_import(state, member.department_id, id).await?;
    if import.status == ImportStatus::Previewed {
        return Ok(());
    }
    let actor = member.as_actor();
    if let Some(run) = Run::acquire_lease(state, actor, id, ImportStatus::Undoing).await? {
        run.clone().spawn_work(ImportStatus::Undone, undo_import(run, import));
    }
    Ok(())
}

async fn undo_import(run: Run, import: Import) -> ApiResult<()> {
    if import.entity_type != ImportEntityType::Incident {
        return delete_records(&run, &import).await;
    }

    let department_id = run.actor.department_id;
    let time_range = undo_queries::find_incident_time_range(&run).await?;
    delete_records(&run, &import).await?;
    run.run_transaction(async |connection| {
        undo_queries::release_incident_numbers(connection, department_id).await
    })
    .await?;

    let Some(time_range) = time_range else { return Ok(()) };
    retry_on_deadlock(async || {
        let mut connection = run.state.pool.acquire().await?;
        Ok(reindex_time_range(&mut connection, department_id, time_range.clone()).await?)
    })
    .await
}

async fn delete_records(run: &Run, import: &Import) -> ApiResult<()> {
    let (department_id, main_table) = (run.actor.department_id, import.entity_type.into());
    // The units and stations that the file named are deleted after the records that use them.
    let mut tables = vec![main_table, RecordTable::Apparatus, RecordTable::Stations];
    tables.dedup();

    let mut has_activity = false;
    for table in tables {
        let mut after_id = Uuid::nil();
        loop {
            let ids = undo_queries::list_record_ids(run, table, after_id).await?;
            let Some(&last_id) = ids.last() else { break };
            after_id = last_id;

            let delete_batch = async |connection: &mut MySqlConnection| {
                let count =
                    undo_queries::delete_unused_records(connection, department_id, table, &ids)
                        .await?;
                if table == main_table {
                    run.add_counts(connection, 0, count).await?;
                }
                if count > 0 && !has_activity {
                    run.record_activity(connection, ActivityAction::ImportUndone, import).await?;
                }
                Ok(count)
            };
            let deleted_count = run.run_transaction(delete_batch).await?;
            has_activity |= deleted_count > 0;
        }
    }
    Ok(())
}
