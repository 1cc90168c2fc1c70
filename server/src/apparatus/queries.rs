use std::collections::BTreeSet;

use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::http::{ApiResult, FieldError, FieldErrorCode};

/// Fails on `field` unless each of `ids` is a unit of the department, removed or not. The shared
/// lock keeps the units from being deleted until the transaction ends.
pub async fn validate_apparatus_ids(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    field: &str,
    ids: &BTreeSet<Uuid>,
) -> ApiResult<()> {
    for id in ids {
        let stored_id = sqlx::query_scalar!(
            "SELECT id FROM apparatus WHERE department_id = ? AND id = ? LOCK IN SHARE MODE",
            department_id,
            id,
        )
        .fetch_optional(&mut *connection)
        .await?;

        if stored_id.is_none() {
            let message = format!("contains {id}, which is not an apparatus of this department");
            return Err(FieldError::new(field, FieldErrorCode::UnknownReference, message).into());
        }
    }
    Ok(())
}
