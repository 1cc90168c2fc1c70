//! The `reindex` command, which derives the summaries and the search index again. It is safe to run
//! beside a server.

use sqlx::{Connection, MySqlConnection, MySqlPool, QueryBuilder};
use uuid::Uuid;

use super::indexing::index_pending_incidents;
use super::sort_key::SortKey;
use crate::incidents::list_queries::IncidentKey;
use crate::statistics::summaries::update_incident_summaries;

/// Incidents per transaction. A write to one of them waits for at most one batch.
const BATCH_SIZE: u32 = 1000;
/// An updated summary is pending, and searches slow down as pending incidents accumulate.
const BATCHES_PER_INDEXING: usize = 50;

pub async fn reindex_departments(pool: &MySqlPool) -> sqlx::Result<()> {
    let mut connection = pool.acquire().await?;
    let department_ids =
        sqlx::query_scalar!("SELECT id FROM departments").fetch_all(&mut *connection).await?;
    for department_id in department_ids {
        reindex_department(&mut connection, department_id).await?;
    }
    Ok(())
}

async fn reindex_department(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<()> {
    let mut after = SortKey::MIN;
    for batch_number in 1.. {
        let keys = list_batch(connection, department_id, after).await?;
        let Some(last_key) = keys.last() else { break };
        after = last_key.into();

        let ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
        let mut transaction = connection.begin().await?;
        lock_incidents(&mut transaction, department_id, &ids).await?;
        update_incident_summaries(&mut transaction, department_id, &ids).await?;
        transaction.commit().await?;

        if batch_number % BATCHES_PER_INDEXING == 0 {
            index_pending_incidents(connection, department_id).await?;
        }
    }
    index_pending_incidents(connection, department_id).await
}

async fn list_batch(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    after: SortKey,
) -> sqlx::Result<Vec<IncidentKey>> {
    sqlx::query_as!(
        IncidentKey,
        "SELECT id, opened_at, number_sequence FROM incidents FORCE INDEX (incidents_by_time)
         WHERE department_id = ? AND (opened_at > ? OR opened_at = ? AND number_sequence > ?)
         ORDER BY opened_at, number_sequence LIMIT ?",
        department_id,
        after.opened_at.naive_utc(),
        after.opened_at.naive_utc(),
        after.sequence,
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

async fn lock_incidents(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    // MySQL cannot combine `FOR UPDATE` with `JSON_TABLE`.
    let mut query = QueryBuilder::new("SELECT id FROM incidents FORCE INDEX (PRIMARY)");
    query.push(" WHERE department_id = ").push_bind(department_id);
    let mut list = query.push(" AND id IN (").separated(", ");
    for id in ids {
        list.push_bind(id);
    }
    query.push(") FOR UPDATE").build().execute(connection).await?;
    Ok(())
}
