use chrono::Days;
use sqlx::{Connection, MySqlConnection};
use uuid::Uuid;

use super::digest::Digest;
use super::expiry::WARNING_PERIOD;
use super::reminder_queries as queries;
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;
use crate::time_zone::TimeZone;

/// How long after the expiry date an unsent reminder stays due. The limit keeps old records from
/// being mailed when they are entered, or to each new training officer.
const RETRY_PERIOD: Days = Days::new(60);

struct Department {
    id: Uuid,
    name: String,
    time_zone: String,
}

/// Mails each holder and training officer one digest of the reminders that they have not received.
///
/// A reminder is recorded only after the mail server accepts it, so a later run retries a failure.
pub async fn send_expiry_reminders(state: &AppState) -> ApiResult<()> {
    let mut connection = state.pool.acquire().await?;
    let departments = sqlx::query_as!(Department, "SELECT id, name, time_zone FROM departments")
        .fetch_all(&mut *connection)
        .await?;

    for department in departments {
        if !queries::try_acquire_lock(&mut connection, department.id).await? {
            continue;
        }
        if let Err(error) = send_department_digests(state, &mut connection, &department).await {
            tracing::error!(department_id = %department.id, %error, "expiry reminders failed");
        }
        queries::release_lock(&mut connection, department.id).await?;
    }
    Ok(())
}

/// `connection` must hold the department's reminder lock.
async fn send_department_digests(
    state: &AppState,
    connection: &mut MySqlConnection,
    department: &Department,
) -> ApiResult<()> {
    let time_zone = TimeZone::try_from(department.time_zone.clone()).map_err(ApiError::internal)?;
    let today = time_zone.to_local_date(state.clock.now());
    let dates = today - RETRY_PERIOD..=today + WARNING_PERIOD;
    let certifications = queries::list_due_certifications(connection, department.id, dates).await?;
    if certifications.is_empty() {
        return Ok(());
    }
    let sent_keys =
        queries::list_sent_reminders(connection, department.id, &certifications).await?;

    for recipient in queries::list_recipients(connection, department.id).await? {
        let Some(digest) = Digest::build(&recipient, &certifications, &sent_keys, today) else {
            continue;
        };
        if let Err(error) = state.mailer.send_mail(digest.build_mail(&department.name)).await {
            let error = format!("{error:#}");
            tracing::error!(member_id = %recipient.member_id, error, "reminder delivery failed");
            // Consecutive SMTP timeouts would otherwise exceed the connection's `wait_timeout`.
            connection.ping().await?;
            continue;
        }
        let keys = digest.list_reminder_keys();
        queries::insert_sent_reminders(connection, department.id, &keys, state.clock.now()).await?;
    }
    Ok(())
}
