//! Finds the occupancies at an incident's address.

use serde::Serialize;
use sqlx::MySqlConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

pub use super::address::AddressKey;
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::pre_plans::nfpa::NfpaRating;

/// An occupancy at an incident, with the part of its pre-plan that responders read first.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrePlanSummary {
    pub occupancy_id: Uuid,
    pub name: String,
    pub address: String,
    /// When false, the remaining fields are empty: the hazards are unknown, not absent.
    pub has_pre_plan: bool,
    pub hazards: String,
    pub hydrant_note: String,
    #[schema(required)]
    pub nfpa_rating: Option<NfpaRating>,
}

/// Returns the key that all spellings of `address`, and all units in its building, share.
pub fn derive_building_key(address: &str) -> String {
    AddressKey::from_address(address).building
}

/// Returns the only occupancy with `address`, unit included. Several matches yield `None`.
pub async fn find_unique_occupancy_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    address: &str,
) -> sqlx::Result<Option<Uuid>> {
    let keys = [AddressKey::from_address(address)];
    Ok(find_unique_occupancy_ids(connection, department_id, &keys).await?[0])
}

/// Returns the result of [`find_unique_occupancy_id`] for each of `keys`.
pub async fn find_unique_occupancy_ids(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    keys: &[AddressKey],
) -> sqlx::Result<Vec<Option<Uuid>>> {
    let addresses = keys.iter().enumerate().filter(|(_, key)| !key.building.is_empty());
    let matches = sqlx::query!(
        "SELECT list_index AS `list_index!: u32`, MIN(id) AS `id!: Uuid`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (
           list_index INT UNSIGNED PATH '$[0]',
           building VARCHAR(400) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci PATH '$[1]',
           unit VARCHAR(400) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci PATH '$[2]'
         )) AS addresses
         STRAIGHT_JOIN occupancies FORCE INDEX (occupancies_by_building)
           ON department_id = ? AND building_key = building
         WHERE unit_key = unit AND removed_at IS NULL
         GROUP BY list_index HAVING COUNT(*) = 1",
        Json(Vec::from_iter(addresses.map(|(index, key)| (index, &key.building, &key.unit)))),
        department_id,
    )
    .fetch_all(connection)
    .await?;

    let mut ids = vec![None; keys.len()];
    for row in matches {
        ids[row.list_index as usize] = Some(row.id);
    }
    Ok(ids)
}

/// Fails on `occupancyId` unless `id` is absent or an occupancy of the department, removed or not.
pub async fn validate_occupancy_id(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(id) = id else { return Ok(()) };
    let stored_id = sqlx::query_scalar!(
        "SELECT id FROM occupancies WHERE department_id = ? AND id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?;

    if stored_id.is_none() {
        let message = format!("({id}) is not an occupancy of this department");
        return Err(
            FieldError::new("occupancyId", FieldErrorCode::UnknownReference, message).into()
        );
    }
    Ok(())
}

/// Returns the occupancy `linked_id`, then the others in its building. Without a link, returns
/// those in the building at `address`. Units are ignored, because a fire spreads between them.
pub async fn list_pre_plan_summaries(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    linked_id: Option<Uuid>,
    address: &str,
) -> sqlx::Result<Vec<PrePlanSummary>> {
    sqlx::query!(
        "SELECT occupancies.id, name, address, has_pre_plan, hazards AS `hazards?`,
                hydrant_note AS `hydrant_note?`, nfpa_rating AS `nfpa_rating?: Json<NfpaRating>`
         FROM occupancies FORCE INDEX (occupancies_by_building)
         LEFT JOIN pre_plans ON pre_plans.department_id = occupancies.department_id
                            AND pre_plans.occupancy_id = occupancies.id
         WHERE occupancies.department_id = ?
           AND building_key = COALESCE((SELECT linked.building_key FROM occupancies AS linked
                                        WHERE linked.department_id = ? AND linked.id = ?), ?)
           AND (occupancies.id = ? OR (removed_at IS NULL AND building_key <> ''))
         ORDER BY occupancies.id <=> ? DESC, has_pre_plan DESC, sort_key, name, occupancies.id",
        department_id,
        department_id,
        linked_id,
        derive_building_key(address),
        linked_id,
        linked_id,
    )
    .map(|row| PrePlanSummary {
        occupancy_id: row.id,
        name: row.name,
        address: row.address,
        has_pre_plan: row.has_pre_plan,
        hazards: row.hazards.unwrap_or_default(),
        hydrant_note: row.hydrant_note.unwrap_or_default(),
        nfpa_rating: row.nfpa_rating.map(|rating| rating.0),
    })
    .fetch_all(connection)
    .await
}
