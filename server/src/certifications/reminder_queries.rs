use std::collections::HashSet;
use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{Connection, MySqlConnection};
use uuid::Uuid;

use super::digest::{DueCertification, Recipient, ReminderKey, ReminderStage};
use crate::database::encode_id_list;
use crate::members::models::Role;

/// Returns false at once if another connection holds the department's reminder lock.
///
/// A named lock, unlike a row lock, needs no open transaction during SMTP delivery. MySQL releases
/// it if the connection closes.
pub async fn try_acquire_lock(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query_scalar!("SELECT GET_LOCK(?, 0)", build_lock_name(department_id))
        .fetch_one(connection)
        .await?;
    Ok(result == Some(1))
}

pub async fn release_lock(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DO RELEASE_LOCK(?)", build_lock_name(department_id)).execute(connection).await?;
    Ok(())
}

fn build_lock_name(department_id: Uuid) -> String {
    format!("certification_reminders:{department_id}")
}

/// Returns active members' current certifications that expire in `dates`, earliest first.
pub async fn list_due_certifications(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    dates: RangeInclusive<NaiveDate>,
) -> sqlx::Result<Vec<DueCertification>> {
    sqlx::query_as!(
        DueCertification,
        "SELECT certifications.id, member_id, members.name AS member_name, certifications.name,
                expires_on AS `expires_on!`
         FROM certifications
         STRAIGHT_JOIN members
           ON members.department_id = certifications.department_id AND members.id = member_id
         WHERE certifications.department_id = ? AND expiry_sort_date BETWEEN ? AND ?
           AND superseded_by_id IS NULL AND active
         ORDER BY expiry_sort_date, members.name, certifications.name",
        department_id,
        dates.start(),
        dates.end(),
    )
    .fetch_all(connection)
    .await
}

/// Returns the active members who have a verified email address.
pub async fn list_recipients(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<Vec<Recipient>> {
    sqlx::query_as!(
        Recipient,
        "SELECT members.id AS member_id, role AS `role: Role`, users.email
         FROM members JOIN users ON users.id = user_id
         WHERE department_id = ? AND active AND email_verified
         ORDER BY members.id",
        department_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_sent_reminders(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    certifications: &[DueCertification],
) -> sqlx::Result<HashSet<ReminderKey>> {
    sqlx::query_as!(
        ReminderKey,
        "SELECT certification_id, expires_on, stage AS `stage: ReminderStage`, recipient_id
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN certification_reminders FORCE INDEX (PRIMARY)
           ON department_id = ? AND certification_id = UNHEX(ids.id)",
        encode_id_list(certifications.iter().map(|certification| &certification.id)),
        department_id,
    )
    .fetch_all(connection)
    .await
    .map(HashSet::from_iter)
}

pub async fn insert_sent_reminders(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    keys: &[ReminderKey],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut transaction = connection.begin().await?;
    for key in keys {
        // IGNORE skips a certification that was deleted during the delivery.
        sqlx::query!(
            "INSERT IGNORE INTO certification_reminders
               (department_id, certification_id, expires_on, stage, recipient_id, sent_at)
             VALUES (?, ?, ?, ?, ?, ?)",
            department_id,
            key.certification_id,
            key.expires_on,
            key.stage,
            key.recipient_id,
            now,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await
}
