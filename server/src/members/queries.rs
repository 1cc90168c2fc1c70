use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{Member, Role};
use crate::auth::models::User;
use crate::database::encode_id_list;
use crate::http::{ApiError, ApiResult, FieldError, FieldErrorCode, Page, PageQuery};

pub async fn insert_member(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    user: &User,
    role: Role,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO members (department_id, id, user_id, name, role, joined_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        department_id,
        id,
        user.id,
        user.name,
        role,
        now,
    )
    .execute(connection)
    .await?;
    Ok(id)
}

pub async fn get_member(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Member> {
    sqlx::query_as!(
        Member,
        "SELECT id, department_id, user_id, name, rank_title AS `rank`, role AS `role: Role`,
                phone, active, joined_at
         FROM members WHERE department_id = ? AND id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("member", id))
}

pub async fn list_members(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Member>> {
    let (after_name, after_id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let rows = sqlx::query_as!(
        Member,
        "SELECT id, department_id, user_id, name, rank_title AS `rank`, role AS `role: Role`,
                phone, active, joined_at
         FROM members
         WHERE department_id = ? AND (name > ? OR (name = ? AND id > ?))
         ORDER BY name, id LIMIT ?",
        department_id,
        after_name,
        after_name,
        after_id,
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |member| (member.name.clone(), member.id)))
}

/// Fails on `field` unless each of `ids` is a member of the department, active or not.
pub async fn validate_member_ids(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    field: &str,
    ids: &BTreeSet<Uuid>,
) -> ApiResult<()> {
    let known_ids = sqlx::query_scalar!(
        "SELECT members.id
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN members ON members.department_id = ? AND members.id = UNHEX(ids.id)",
        encode_id_list(ids),
        department_id,
    )
    .fetch_all(connection)
    .await?;

    if let Some(id) = ids.difference(&BTreeSet::from_iter(known_ids)).next() {
        let message = format!("contains {id}, which is not a member of this department");
        return Err(FieldError::new(field, FieldErrorCode::UnknownReference, message).into());
    }
    Ok(())
}
