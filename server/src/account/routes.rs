use actix_web::web::Data;
use actix_web::{get, patch, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::confirmation::confirm_password;
use super::models::{SetPasswordRequest, UpdateAccountRequest, UpdateMembershipRequest};
use super::{deletion, email, queries};
use crate::auth::CurrentUser;
use crate::auth::models::User;
use crate::auth::password::hash_password;
use crate::auth::sessions::{delete_user_sessions, get_session_user};
use crate::http::{ApiResult, Json, apply_nullable_change};
use crate::members::CurrentMember;
use crate::members::changes::{lock_member, save_member_changes};
use crate::members::models::Member;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_account)
        .service(update_account)
        .service(update_membership)
        .service(set_password)
        .service(email::correct_email)
        .service(email::resend_verification)
        .service(email::verify_email)
        .service(deletion::delete_account);
}

/// Returns the current user.
#[utoipa::path(
    tag = "account",
    security(("accessToken" = [])),
    responses((status = OK, body = User))
)]
#[get("/account")]
async fn get_account(current: CurrentUser) -> Json<User> {
    Json(current.user)
}

/// Changes the user's name, also on the roster of each department where the user is active.
#[utoipa::path(
    tag = "account",
    security(("accessToken" = [])),
    responses((status = OK, body = User))
)]
#[patch("/account")]
async fn update_account(
    state: Data<AppState>,
    current: CurrentUser,
    Json(request): Json<UpdateAccountRequest>,
) -> ApiResult<Json<User>> {
    let Some(name) = request.name else { return Ok(Json(current.user)) };
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let user_id = current.lock_user(&mut transaction, now).await?.id;
    queries::update_name(&mut transaction, user_id, &name).await?;
    for actor in queries::list_user_actors(&mut transaction, user_id).await? {
        let stored = lock_member(&mut transaction, actor.department_id, actor.member_id).await?;
        if stored.active {
            let edited = Member { name: name.to_string(), ..stored.clone() };
            save_member_changes(&mut transaction, actor, &stored, &edited, now).await?;
        }
    }
    let user = get_session_user(&mut transaction, current.session_id, now).await?;
    transaction.commit().await?;

    Ok(Json(user))
}

/// Changes the current member's own phone number in the department. `null` clears it.
#[utoipa::path(tag = "account", responses((status = OK, body = Member)))]
#[patch("/account/membership")]
async fn update_membership(
    state: Data<AppState>,
    member: CurrentMember,
    Json(request): Json<UpdateMembershipRequest>,
) -> ApiResult<Json<Member>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let stored = lock_member(&mut transaction, member.department_id, member.id).await?;
    let mut edited = stored.clone();
    apply_nullable_change(&mut edited.phone, request.phone);
    save_member_changes(&mut transaction, member.as_actor(), &stored, &edited, now).await?;
    transaction.commit().await?;

    Ok(Json(edited))
}

/// Sets or changes the password, and revokes the user's other sessions. The current tokens stay
/// valid. A wrong `currentPassword` is the field error `incorrect_password`.
#[utoipa::path(
    tag = "account",
    security(("accessToken" = [])),
    responses((status = OK, body = User))
)]
#[put("/account/password")]
async fn set_password(
    state: Data<AppState>,
    current: CurrentUser,
    Json(request): Json<SetPasswordRequest>,
) -> ApiResult<Json<User>> {
    confirm_password(&state, &current.user, request.current_password).await?;
    let password_hash = hash_password(request.new_password).await?;
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let user_id = current.lock_user(&mut transaction, now).await?.id;
    queries::update_password_hash(&mut transaction, user_id, &password_hash).await?;
    delete_user_sessions(&mut transaction, user_id, Some(current.session_id)).await?;
    let user = get_session_user(&mut transaction, current.session_id, now).await?;
    transaction.commit().await?;

    Ok(Json(user))
}
