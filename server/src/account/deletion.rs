use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;

use super::confirmation::confirm_password;
use super::models::DeleteAccountRequest;
use super::queries;
use crate::activity::{ActivityAction, Actor, record_activity};
use crate::auth::CurrentUser;
use crate::auth::links::delete_link_tokens;
use crate::database::retry_on_deadlock;
use crate::http::{ApiResult, Json};
use crate::invites::member_invites::{redact_member_invites, revoke_non_admin_invites};
use crate::members::changes::{lock_member, require_remaining_admin};
use crate::members::deactivation::clear_from_active_incidents;
use crate::members::models::Member;
use crate::members::queries::update_member;
use crate::state::AppState;

/// Deletes the account with its address, password, phone numbers, locations and sessions. Each
/// department keeps a deactivated member with the name and rank, so its records keep their author.
///
/// While the user is the last active admin of a department in which another active member has an
/// account, it answers 409 `last_admin` and deletes nothing. A department that is left with no such
/// member keeps its records, and only its pending invites for an admin stay valid.
#[utoipa::path(tag = "account", security(("accessToken" = [])), responses((status = NO_CONTENT)))]
#[post("/account/delete")]
pub async fn delete_account(
    state: Data<AppState>,
    current: CurrentUser,
    Json(request): Json<DeleteAccountRequest>,
) -> ApiResult<HttpResponse> {
    confirm_password(&state, &current.user, request.current_password).await?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let user = current.lock_user(&mut transaction, now).await?;
    let actors = queries::list_user_actors(&mut transaction, user.id).await?;
    for &actor in &actors {
        unlink_member(&mut transaction, actor, now).await?;
    }
    delete_link_tokens(&mut transaction, &user.email).await?;
    queries::delete_user(&mut transaction, user.id).await?;
    transaction.commit().await?;

    // The session no longer exists, so the request cannot be replayed after a deadlock.
    for actor in actors {
        retry_on_deadlock(async || {
            clear_from_active_incidents(&state, actor, actor.member_id).await?;
            Ok(queries::delete_member_pings(&state.pool, actor).await?)
        })
        .await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

async fn unlink_member(
    connection: &mut MySqlConnection,
    actor: Actor,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let stored = lock_member(connection, actor.department_id, actor.member_id).await?;
    let edited =
        Member { user_id: None, email: None, phone: None, active: false, ..stored.clone() };
    if queries::has_other_active_user(connection, actor).await? {
        require_remaining_admin(connection, &stored, &edited).await?;
    } else {
        // Whoever joins next must be able to administer the department.
        revoke_non_admin_invites(connection, actor.department_id, now).await?;
    }
    redact_member_invites(connection, &stored, now).await?;
    update_member(connection, &edited).await?;
    let activity = edited.build_activity(ActivityAction::AccountDeleted);
    Ok(record_activity(connection, actor, activity, now).await?)
}
