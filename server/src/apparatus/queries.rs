use std::collections::BTreeSet;

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{Apparatus, ApparatusKey, CreateApparatusRequest};
use crate::http::{ApiError, ApiResult, FieldError, FieldErrorCode};

pub async fn insert_apparatus(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
    request: &CreateApparatusRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO apparatus (department_id, id, unit_number, kind, status, vin, station_id)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        department_id,
        id,
        request.unit_number,
        request.kind,
        request.status.unwrap_or_default(),
        request.vin,
        request.station_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_apparatus(
    connection: &mut MySqlConnection,
    apparatus: &Apparatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE apparatus SET unit_number = ?, kind = ?, status = ?, vin = ?, station_id = ?
         WHERE department_id = ? AND id = ?",
        apparatus.unit_number,
        apparatus.kind,
        apparatus.status,
        apparatus.vin,
        apparatus.station_id,
        apparatus.department_id,
        apparatus.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with 404 unless `id` is a unit of the department, removed or not.
pub async fn get_apparatus_key(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<ApparatusKey> {
    sqlx::query_as!(
        ApparatusKey,
        "SELECT department_id, id FROM apparatus WHERE department_id = ? AND id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("apparatus", id))
}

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
