//! Maintains the links between renewals when certifications are imported or deleted.

use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::database::encode_id_list;

/// Links the new `ids` with their holders' other certifications of the same name and issuer.
pub async fn link_certifications(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    link_to_successors(connection, department_id, ids).await?;
    supersede_predecessors(connection, department_id, ids).await
}

/// Marks each of `ids` as superseded by the next certification that was issued after it.
async fn link_to_successors(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        "SELECT earlier.id AS `id!`,
                (SELECT later.id FROM certifications AS later FORCE INDEX (certifications_by_member)
                 WHERE later.department_id = earlier.department_id
                   AND later.member_id = earlier.member_id AND later.name = earlier.name
                   AND later.issuer = earlier.issuer AND later.issued_on > earlier.issued_on
                 ORDER BY later.issued_on LIMIT 1) AS `successor_id?: Uuid`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN certifications AS earlier FORCE INDEX (PRIMARY)
           ON earlier.department_id = ? AND earlier.id = UNHEX(ids.id)",
        encode_id_list(ids),
        department_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let links: Vec<_> =
        rows.iter().filter_map(|row| Some([row.id.simple(), row.successor_id?.simple()])).collect();
    sqlx::query!(
        "UPDATE JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$[0]',
                                              successor_id CHAR(32) PATH '$[1]')) AS links
         STRAIGHT_JOIN certifications FORCE INDEX (PRIMARY)
           ON department_id = ? AND certifications.id = UNHEX(links.id)
         SET superseded_by_id = UNHEX(links.successor_id)",
        Json(links),
        department_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Makes each current one of `ids` supersede the current certifications that were issued before it.
async fn supersede_predecessors(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN certifications AS later FORCE INDEX (PRIMARY)
           ON later.department_id = ? AND later.id = UNHEX(ids.id)
         STRAIGHT_JOIN certifications AS earlier FORCE INDEX (certifications_by_member)
           ON earlier.department_id = later.department_id AND earlier.member_id = later.member_id
             AND earlier.name = later.name AND earlier.issuer = later.issuer
             AND earlier.issued_on < later.issued_on
         SET earlier.superseded_by_id = later.id
         WHERE later.superseded_by_id IS NULL AND earlier.superseded_by_id IS NULL",
        encode_id_list(ids),
        department_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes `ids` from their chains of renewals, so that they can be deleted. A certification that
/// one of them supersedes is linked to its next remaining successor, or becomes current again.
pub async fn unlink_certifications(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    // Each iteration skips one successor, and a chain can hold several of `ids` in a row.
    loop {
        let result = sqlx::query!(
            "UPDATE JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
             STRAIGHT_JOIN certifications AS removed FORCE INDEX (PRIMARY)
               ON removed.department_id = ? AND removed.id = UNHEX(ids.id)
             STRAIGHT_JOIN certifications AS earlier FORCE INDEX (certifications_by_expiry)
               ON earlier.department_id = removed.department_id
                 AND earlier.superseded_by_id = removed.id
             SET earlier.superseded_by_id = removed.superseded_by_id",
            encode_id_list(ids),
            department_id,
        )
        .execute(&mut *connection)
        .await?;
        if result.rows_affected() == 0 {
            return Ok(());
        }
    }
}
