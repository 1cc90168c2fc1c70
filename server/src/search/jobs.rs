use super::indexing::index_pending_incidents;
use super::pending::list_pending_department_ids;
use crate::http::ApiResult;
use crate::state::AppState;

/// Indexes the pending incidents of every department. One failure does not stop the others.
pub async fn update_search_indexes(state: &AppState) -> ApiResult<()> {
    let mut connection = state.pool.acquire().await?;
    let mut result = Ok(());
    for department_id in list_pending_department_ids(&mut connection).await? {
        result = result.and(index_pending_incidents(&mut connection, department_id).await);
    }
    Ok(result?)
}
