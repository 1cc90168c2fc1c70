//! Deletes the records of an import that nobody has changed or referenced since.

use actix_web::web::Data;
use uuid::Uuid;

use super::models::{Import, ImportStatus};
use super::provenance::RecordTable;
use super::run::Run;
use super::{queries, undo_queries};
use crate::activity::ActivityAction;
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
    let main_table = RecordTable::from(import.entity_type);
    // The units and stations that the file named are deleted after the records that use them.
    let mut tables = vec![main_table, RecordTable::Apparatus, RecordTable::Stations];
    tables.dedup();

    let incident_time_range = undo_queries::find_incident_time_range(&run).await?;
    let mut has_activity = false;
    for table in tables {
        let mut after_id = Uuid::nil();
        loop {
            let mut transaction = run.begin_transaction().await?;
            let ids =
                undo_queries::list_record_ids(&mut transaction, &run, table, after_id).await?;
            let Some(&last_id) = ids.last() else { break };
            after_id = last_id;

            let department_id = run.actor.department_id;
            let deleted_count =
                undo_queries::delete_unused_records(&mut transaction, department_id, table, &ids)
                    .await?;
            if table == main_table {
                run.add_counts(&mut transaction, 0, deleted_count).await?;
            }
            if deleted_count > 0 && !has_activity {
                run.record_activity(&mut transaction, ActivityAction::ImportUndone, &import)
                    .await?;
                has_activity = true;
            }
            transaction.commit().await?;
        }
    }

    if main_table == RecordTable::Incidents {
        let mut transaction = run.begin_transaction().await?;
        undo_queries::release_incident_numbers(&mut transaction, run.actor.department_id).await?;
        transaction.commit().await?;
    }
    if let Some(range) = incident_time_range {
        let mut connection = run.state.pool.acquire().await?;
        reindex_time_range(&mut connection, run.actor.department_id, range).await?;
    }
    Ok(())
}
