use actix_web::web::Data;
use actix_web::{get, put};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::http::{ApiResult, Json};
use crate::members::CurrentMember;
use crate::state::AppState;

#[derive(Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    /// Mails the number, type, time and address of each new incident. It is off by default, and
    /// has no effect until the user's `emailVerified` is true.
    email_on_new_incident: bool,
}

/// Returns the requesting member's preferences in this department.
#[utoipa::path(tag = "incidents", responses((status = OK, body = NotificationPreferences)))]
#[get("/notification-preferences")]
pub async fn get_notification_preferences(
    state: Data<AppState>,
    member: CurrentMember,
) -> ApiResult<Json<NotificationPreferences>> {
    let preferences = sqlx::query_as!(
        NotificationPreferences,
        "SELECT email_on_new_incident FROM notification_preferences
         WHERE department_id = ? AND member_id = ?",
        member.department_id,
        member.id,
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(Json(preferences.unwrap_or_default()))
}

/// Replaces the requesting member's preferences in this department.
#[utoipa::path(tag = "incidents", responses((status = OK, body = NotificationPreferences)))]
#[put("/notification-preferences")]
pub async fn save_notification_preferences(
    state: Data<AppState>,
    member: CurrentMember,
    Json(preferences): Json<NotificationPreferences>,
) -> ApiResult<Json<NotificationPreferences>> {
    sqlx::query!(
        "INSERT INTO notification_preferences (department_id, member_id, email_on_new_incident)
         VALUES (?, ?, ?)
         ON DUPLICATE KEY UPDATE email_on_new_incident = VALUES(email_on_new_incident)",
        member.department_id,
        member.id,
        preferences.email_on_new_incident,
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(preferences))
}
