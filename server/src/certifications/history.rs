//! Links between certifications that were renewed before they were stored here.

use sqlx::MySqlConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::database::encode_id_list;

/// Marks each of `ids` as superseded by its holder's next certification with that name and issuer.
pub async fn link_certifications(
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

/// Makes the certifications that `ids` supersede current again, so that `ids` can be deleted.
pub async fn unlink_certifications(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN certifications FORCE INDEX (certifications_by_expiry)
           ON department_id = ? AND superseded_by_id = UNHEX(ids.id)
         SET superseded_by_id = NULL",
        encode_id_list(ids),
        department_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
