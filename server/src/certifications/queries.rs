use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::expiry::{ExpiryState, get_expiry_state};
use super::history::unlink_certifications;
use super::models::Certification;
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult};
use crate::media::references::{
    MediaOwner, MediaOwnerType, delete_media_references, list_media_keys_by_owner,
    replace_media_references,
};
use crate::members::CurrentMember;

pub struct NewCertification {
    pub id: Uuid,
    pub member_id: Uuid,
    pub name: String,
    pub issuer: String,
    pub issued_on: NaiveDate,
    pub expires_on: Option<NaiveDate>,
}

pub async fn insert_certifications(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    certifications: impl IntoIterator<Item = &NewCertification>,
) -> sqlx::Result<()> {
    QueryBuilder::new(
        "INSERT INTO certifications (department_id, id, member_id, name, issuer, issued_on,
                                     expires_on) ",
    )
    .push_values(certifications, |mut values, certification| {
        values
            .push_bind(department_id)
            .push_bind(certification.id)
            .push_bind(certification.member_id)
            .push_bind(&certification.name)
            .push_bind(&certification.issuer)
            .push_bind(certification.issued_on)
            .push_bind(certification.expires_on);
    })
    .build()
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_certification(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    certification: &Certification,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE certifications
         SET name = ?, issuer = ?, issued_on = ?, expires_on = ?, superseded_by_id = ?
         WHERE department_id = ? AND id = ?",
        certification.name,
        certification.issuer,
        certification.issued_on,
        certification.expires_on,
        certification.superseded_by_id,
        department_id,
        certification.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn replace_photo(
    connection: &mut MySqlConnection,
    editor: &CurrentMember,
    id: Uuid,
    photo_key: Option<Uuid>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let owner = MediaOwner::new(MediaOwnerType::Certification, id);
    replace_media_references(connection, editor, owner, "photoKey", photo_key.as_slice(), now).await
}

/// Deletes `certification` and links its predecessor, if any, to its successor, if any.
pub async fn delete_certification(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    certification: &Certification,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    unlink_certifications(connection, department_id, &[certification.id]).await?;
    sqlx::query!(
        "DELETE FROM certifications WHERE department_id = ? AND id = ?",
        department_id,
        certification.id,
    )
    .execute(&mut *connection)
    .await?;
    let owner = MediaOwner::new(MediaOwnerType::Certification, certification.id);
    delete_media_references(connection, department_id, owner, now).await
}

/// Returns the certifications with `ids`, in that order, whoever holds them.
pub async fn list_certifications_by_id(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Certification>> {
    let today = viewer.time_zone.to_local_date(now);
    let owner_type = MediaOwnerType::Certification;
    let photo_keys =
        list_media_keys_by_owner(connection, viewer.department_id, owner_type, ids).await?;
    sqlx::query!(
        "SELECT certifications.id, member_id, members.name AS member_name, certifications.name,
                issuer, issued_on, expires_on, superseded_by_id
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN certifications
           ON certifications.department_id = ? AND certifications.id = UNHEX(ids.id)
         STRAIGHT_JOIN members
           ON members.department_id = certifications.department_id AND members.id = member_id
         ORDER BY ids.list_index",
        encode_id_list(ids),
        viewer.department_id,
    )
    .map(|row| Certification {
        id: row.id,
        member_id: row.member_id,
        member_name: row.member_name,
        name: row.name,
        issuer: row.issuer,
        issued_on: row.issued_on,
        expires_on: row.expires_on,
        expiry_state: match row.superseded_by_id {
            Some(_) => ExpiryState::Superseded,
            None => get_expiry_state(row.expires_on, today),
        },
        days_until_expiry: row.expires_on.map(|date| (date - today).num_days()),
        photo_key: photo_keys.get(&row.id).and_then(|keys| keys.first().copied()),
        superseded_by_id: row.superseded_by_id,
    })
    .fetch_all(connection)
    .await
}

pub async fn get_certification(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Certification> {
    let mut certifications = list_certifications_by_id(connection, viewer, &[id], now).await?;
    certifications.pop().ok_or_else(|| ApiError::not_found("certification", id))
}

/// Locks the certification and then reads it.
pub async fn lock_certification(
    connection: &mut MySqlConnection,
    viewer: &CurrentMember,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Certification> {
    sqlx::query!(
        "SELECT id FROM certifications WHERE department_id = ? AND id = ? FOR UPDATE",
        viewer.department_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    get_certification(connection, viewer, id, now).await
}
