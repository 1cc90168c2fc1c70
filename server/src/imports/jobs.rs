use super::storage::ImportFiles;
use crate::http::ApiResult;
use crate::state::AppState;

/// Deletes the files past `file_expires_at`, and the imports among them that were never committed.
pub async fn delete_expired_import_files(state: &AppState) -> ApiResult<()> {
    let imports = sqlx::query!(
        "SELECT department_id, id FROM imports WHERE file_expires_at <= ?",
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;

    for import in imports {
        let (department_id, id) = (import.department_id, import.id);
        ImportFiles::new(&state.config.media_directory, department_id, id).delete_files().await?;
        sqlx::query!(
            "DELETE FROM imports WHERE department_id = ? AND id = ? AND status = 'previewed'",
            department_id,
            id,
        )
        .execute(&state.pool)
        .await?;
        // The settings' type mapping holds cell values.
        sqlx::query!(
            "UPDATE imports SET file_expires_at = NULL, settings = NULL
             WHERE department_id = ? AND id = ?",
            department_id,
            id,
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(())
}
