//! The ordered media keys of each record. They decide who may read an image and how long it is kept.

use std::collections::{BTreeSet, HashMap};

use chrono::{DateTime, Utc};
use sqlx::{Decode, Encode, MySqlConnection};
use uuid::Uuid;

use crate::database::{encode_id_list, impl_text_column};
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::members::CurrentMember;

const MAX_KEYS_PER_OWNER: usize = 20;

#[derive(Clone, Copy, Debug, Encode, Decode)]
#[sqlx(rename_all = "snake_case")]
pub enum MediaOwnerType {
    Report,
    ReportRevision,
    Certification,
    Inspection,
    PrePlan,
}
impl_text_column!(MediaOwnerType);

/// A record that references images.
#[derive(Clone, Copy)]
pub struct MediaOwner {
    pub owner_type: MediaOwnerType,
    pub id: Uuid,
}

impl MediaOwner {
    pub fn new(owner_type: MediaOwnerType, id: Uuid) -> Self {
        Self { owner_type, id }
    }
}

pub async fn list_media_keys(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    owner: MediaOwner,
) -> sqlx::Result<Vec<Uuid>> {
    let mut keys =
        list_media_keys_by_owner(connection, department_id, owner.owner_type, &[owner.id]).await?;
    Ok(keys.remove(&owner.id).unwrap_or_default())
}

/// Returns the keys of each of `owner_ids` that has any.
pub async fn list_media_keys_by_owner(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    owner_type: MediaOwnerType,
    owner_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<Uuid>>> {
    let rows = sqlx::query!(
        "SELECT owner_id, media_key
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN media_references FORCE INDEX (PRIMARY)
           ON department_id = ? AND owner_type = ? AND owner_id = UNHEX(ids.id)
         ORDER BY list_index",
        encode_id_list(owner_ids),
        department_id,
        owner_type,
    )
    .fetch_all(connection)
    .await?;

    let mut keys: HashMap<Uuid, Vec<Uuid>> = HashMap::new();
    for row in rows {
        keys.entry(row.owner_id).or_default().push(row.media_key);
    }
    Ok(keys)
}

/// Sets the keys of `owner`, which the transaction must have locked. It fails on `field` unless
/// each new key is an upload of `member`, so attaching never widens access to another's image.
pub async fn replace_media_references(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    owner: MediaOwner,
    field: &str,
    keys: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if keys.len() > MAX_KEYS_PER_OWNER {
        let message =
            format!("must have at most {MAX_KEYS_PER_OWNER} keys, received {}", keys.len());
        return Err(FieldError::new(field, FieldErrorCode::TooMany, message).into());
    }
    let department_id = member.department_id;
    let stored_keys = list_media_keys(connection, department_id, owner).await?;
    if stored_keys == keys {
        return Ok(());
    }

    let media = lock_media(connection, department_id, &[&stored_keys, keys].concat()).await?;
    let is_allowed =
        |key| stored_keys.contains(key) || media.uploader_ids.get(key) == Some(&member.id);
    if let Some(key) = keys.iter().find(|key| !is_allowed(key)) {
        let message = format!("contains {key}, which is not an upload of member {}", member.id);
        return Err(FieldError::new(field, FieldErrorCode::UnknownReference, message).into());
    }
    Ok(write_references(connection, &media, owner, keys, now).await?)
}

/// Gives `target`, a new record, the keys of `source`.
pub async fn copy_media_references(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    source: MediaOwner,
    target: MediaOwner,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let keys = list_media_keys(connection, department_id, source).await?;
    let media = lock_media(connection, department_id, &keys).await?;
    write_references(connection, &media, target, &keys, now).await
}

/// Removes the keys of `owner`. The transaction that deletes a record must call it.
pub async fn delete_media_references(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    owner: MediaOwner,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let stored_keys = list_media_keys(connection, department_id, owner).await?;
    let media = lock_media(connection, department_id, &stored_keys).await?;
    write_references(connection, &media, owner, &[], now).await
}

/// The `media` rows that the current transaction has locked.
struct LockedMedia {
    department_id: Uuid,
    /// The uploader of each key that exists.
    uploader_ids: HashMap<Uuid, Uuid>,
}

/// Locks in key order, so that transactions on records that share images cannot deadlock.
async fn lock_media(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    keys: &[Uuid],
) -> sqlx::Result<LockedMedia> {
    let mut uploader_ids = HashMap::new();
    for &key in BTreeSet::from_iter(keys) {
        let uploader_id = sqlx::query_scalar!(
            "SELECT uploaded_by FROM media WHERE department_id = ? AND media_key = ? FOR UPDATE",
            department_id,
            key,
        )
        .fetch_optional(&mut *connection)
        .await?;
        uploader_ids.extend(uploader_id.map(|id| (key, id)));
    }
    Ok(LockedMedia { department_id, uploader_ids })
}

/// `media` must hold both the stored keys of `owner` and `keys`.
async fn write_references(
    connection: &mut MySqlConnection,
    media: &LockedMedia,
    owner: MediaOwner,
    keys: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM media_references WHERE department_id = ? AND owner_type = ? AND owner_id = ?",
        media.department_id,
        owner.owner_type,
        owner.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO media_references (department_id, owner_type, owner_id, list_index, media_key)
         SELECT ?, ?, ?, ids.list_index, UNHEX(ids.id)
         FROM JSON_TABLE(?, '$[*]' COLUMNS (list_index FOR ORDINALITY, id CHAR(32) PATH '$')) AS ids",
        media.department_id,
        owner.owner_type,
        owner.id,
        encode_id_list(keys),
    )
    .execute(&mut *connection)
    .await?;

    for key in media.uploader_ids.keys() {
        let owners = list_media_owners(connection, media.department_id, *key).await?;
        sqlx::query!(
            "UPDATE media SET unreferenced_since = ? WHERE department_id = ? AND media_key = ?",
            owners.is_empty().then_some(now),
            media.department_id,
            key,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

pub(super) async fn list_media_owners(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    key: Uuid,
) -> sqlx::Result<Vec<MediaOwner>> {
    sqlx::query_as!(
        MediaOwner,
        "SELECT owner_type AS `owner_type: MediaOwnerType`, owner_id AS id
         FROM media_references WHERE department_id = ? AND media_key = ?",
        department_id,
        key,
    )
    .fetch_all(connection)
    .await
}
