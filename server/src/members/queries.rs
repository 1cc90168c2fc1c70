use std::collections::BTreeSet;

use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::models::{Member, MemberFilter, Role};
use crate::database::{encode_id_list, encode_word_patterns};
use crate::http::{ApiError, ApiResult, FieldError, FieldErrorCode, Page, PageQuery};

pub async fn insert_member(connection: &mut MySqlConnection, member: &Member) -> sqlx::Result<()> {
    insert_members(connection, [member]).await
}

pub async fn insert_members(
    connection: &mut MySqlConnection,
    members: impl IntoIterator<Item = &Member>,
) -> sqlx::Result<()> {
    QueryBuilder::new(
        "INSERT INTO members (department_id, id, user_id, name, rank_title, role, email, phone,
                              station_id, active, joined_at) ",
    )
    .push_values(members, |mut values, member| {
        values
            .push_bind(member.department_id)
            .push_bind(member.id)
            .push_bind(member.user_id)
            .push_bind(&member.name)
            .push_bind(&member.rank)
            .push_bind(member.role)
            .push_bind(get_roster_email(member))
            .push_bind(&member.phone)
            .push_bind(member.station_id)
            .push_bind(member.active)
            .push_bind(member.joined_at.naive_utc());
    })
    .build()
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_member(connection: &mut MySqlConnection, member: &Member) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members
         SET user_id = ?, name = ?, rank_title = ?, role = ?, email = ?, phone = ?, station_id = ?,
             active = ?
         WHERE department_id = ? AND id = ?",
        member.user_id,
        member.name,
        member.rank,
        member.role,
        get_roster_email(member),
        member.phone,
        member.station_id,
        member.active,
        member.department_id,
        member.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the value of `members.email`. An account's address is stored in `users` only.
fn get_roster_email(member: &Member) -> Option<&str> {
    member.email.as_deref().filter(|_| member.user_id.is_none())
}

pub async fn find_member(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Member>> {
    sqlx::query_as!(
        Member,
        "SELECT members.id, members.department_id, user_id, members.name, rank_title AS `rank`,
                role AS `role: Role`, COALESCE(users.email, members.email) AS email, phone,
                stations.id AS `station_id?`, stations.name AS `station_name?`, active, joined_at
         FROM members
         LEFT JOIN users ON users.id = members.user_id
         LEFT JOIN stations ON stations.department_id = members.department_id
           AND stations.id = members.station_id AND stations.removed_at IS NULL
         WHERE members.department_id = ? AND members.id = ?",
        department_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_member(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    id: Uuid,
) -> ApiResult<Member> {
    let member = find_member(connection, department_id, id).await?;
    member.ok_or_else(|| ApiError::not_found("member", id))
}

pub async fn list_members(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    filter: &MemberFilter,
    page: &PageQuery,
) -> ApiResult<Page<Member>> {
    let (after_name, after_id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let rows = sqlx::query_as!(
        Member,
        "SELECT members.id, members.department_id, user_id, members.name, rank_title AS `rank`,
                role AS `role: Role`, COALESCE(users.email, members.email) AS email, phone,
                stations.id AS `station_id?`, stations.name AS `station_name?`, active, joined_at
         FROM members
         LEFT JOIN users ON users.id = members.user_id
         LEFT JOIN stations ON stations.department_id = members.department_id
           AND stations.id = members.station_id AND stations.removed_at IS NULL
         WHERE members.department_id = ?
           AND (members.name > ? OR (members.name = ? AND members.id > ?))
           AND (SELECT COUNT(*)
                FROM JSON_TABLE(?, '$[*]' COLUMNS (pattern TEXT CHARACTER SET utf8mb4 PATH '$'))
                  AS words
                WHERE CONCAT_WS(' ', members.name, rank_title,
                        COALESCE(users.email, members.email) COLLATE utf8mb4_unicode_520_ci)
                  NOT LIKE words.pattern COLLATE utf8mb4_unicode_520_ci) = 0
           AND (? IS NULL OR role = ?) AND (? IS NULL OR stations.id = ?)
           AND (? IS NULL OR active = ?)
         ORDER BY members.name, members.id LIMIT ?",
        department_id,
        after_name,
        after_name,
        after_id,
        encode_word_patterns(&filter.search.clone().unwrap_or_default()),
        filter.role,
        filter.role,
        filter.station_id,
        filter.station_id,
        filter.active,
        filter.active,
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |member| (member.name.clone(), member.id)))
}

/// Counts the active admins who have an account.
pub async fn count_active_admins(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "SELECT COUNT(*) FROM members
         WHERE department_id = ? AND role = 'admin' AND active AND user_id IS NOT NULL",
        department_id,
    )
    .fetch_one(connection)
    .await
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
