use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::http::{ApiResult, FieldError, FieldErrorCode};

/// Fails on `stationId` unless `id` is absent or a station of the department. The shared lock
/// keeps the station until the transaction ends.
pub async fn validate_station_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(id) = id else { return Ok(()) };
    let stored_id = sqlx::query_scalar!(
        "SELECT id FROM stations WHERE department_id = ? AND id = ? LOCK IN SHARE MODE",
        department_id,
        id
    )
    .fetch_optional(connection)
    .await?;

    if stored_id.is_none() {
        let message = format!("({id}) is not a station of this department");
        return Err(FieldError::new("stationId", FieldErrorCode::UnknownReference, message).into());
    }
    Ok(())
}
