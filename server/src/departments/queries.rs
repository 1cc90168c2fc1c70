use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{Department, DepartmentType, Membership};
use crate::http::{ApiError, ApiResult, Page, PageQuery};
use crate::members::queries::get_member;
use crate::neris::models::NerisSettings;
use crate::time_zone::TimeZone;

struct DepartmentRow {
    id: Uuid,
    name: String,
    r#type: DepartmentType,
    time_zone: String,
    created_at: DateTime<Utc>,
    neris_id: Option<String>,
    neris_default_city: Option<String>,
    neris_default_state: Option<String>,
}

impl From<DepartmentRow> for Department {
    fn from(row: DepartmentRow) -> Self {
        let DepartmentRow { id, name, r#type, time_zone, created_at, .. } = row;
        let neris = match (row.neris_id, row.neris_default_city, row.neris_default_state) {
            (Some(neris_id), Some(default_city), Some(default_state)) => {
                Some(NerisSettings { neris_id, default_city, default_state })
            }
            _ => None,
        };
        Self { id, name, r#type, time_zone, neris, created_at }
    }
}

pub async fn insert_department(
    connection: &mut MySqlConnection,
    department: &Department,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO departments (id, name, type, time_zone, created_at) VALUES (?, ?, ?, ?, ?)",
        department.id,
        department.name,
        department.r#type,
        department.time_zone,
        department.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_department(
    connection: &mut MySqlConnection,
    id: Uuid,
) -> sqlx::Result<Department> {
    sqlx::query_as!(
        DepartmentRow,
        "SELECT id, name, type AS `type: DepartmentType`, time_zone, created_at,
                neris_id, neris_default_city, neris_default_state
         FROM departments WHERE id = ?",
        id,
    )
    .fetch_one(connection)
    .await
    .map(Department::from)
}

/// Locks the department. Every transaction that writes its profile, members or invites starts here,
/// after any lock on a user, so the rules that span several of those rows hold under concurrency.
/// An import's batches and their undo do not.
pub async fn lock_department(
    connection: &mut MySqlConnection,
    id: Uuid,
) -> sqlx::Result<Department> {
    sqlx::query_as!(
        DepartmentRow,
        "SELECT id, name, type AS `type: DepartmentType`, time_zone, created_at,
                neris_id, neris_default_city, neris_default_state
         FROM departments WHERE id = ? FOR UPDATE",
        id,
    )
    .fetch_one(connection)
    .await
    .map(Department::from)
}

pub async fn update_department(
    connection: &mut MySqlConnection,
    department: &Department,
) -> sqlx::Result<()> {
    let neris = department.neris.as_ref();
    sqlx::query!(
        "UPDATE departments
         SET name = ?, type = ?, time_zone = ?, neris_id = ?, neris_default_city = ?,
             neris_default_state = ?
         WHERE id = ?",
        department.name,
        department.r#type,
        department.time_zone,
        neris.map(|settings| &settings.neris_id),
        neris.map(|settings| &settings.default_city),
        neris.map(|settings| &settings.default_state),
        department.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_memberships(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Membership>> {
    let after_department_id: Uuid = page.decode_cursor()?.unwrap_or_default();
    let rows = sqlx::query!(
        "SELECT department_id, id FROM members
         WHERE user_id = ? AND department_id > ? ORDER BY department_id LIMIT ?",
        user_id,
        after_department_id,
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let keys = page.build_page(rows, |row| row.department_id);

    let mut items = Vec::new();
    for key in keys.items {
        let department = get_department(connection, key.department_id).await?;
        let member = get_member(connection, key.department_id, key.id).await?;
        let permissions = member.role.permissions().to_vec();
        let utc_offsets = TimeZone::try_from(department.time_zone.clone())
            .map_err(ApiError::internal)?
            .list_offset_periods();
        items.push(Membership { department, member, permissions, utc_offsets });
    }
    Ok(Page { items, next_cursor: keys.next_cursor })
}
