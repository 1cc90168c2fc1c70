//! Invites the members that an import created.

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::ImportInviteCounts;
use crate::database::encode_id_list;
use crate::departments::queries::lock_department;
use crate::http::{ApiResult, ErrorCode};
use crate::invites::creation::{Invitee, issue_invite};
use crate::invites::mail::build_invite_mail;
use crate::members::CurrentMember;
use crate::members::models::Role;
use crate::state::AppState;

/// Invites per transaction, which holds the department's lock.
const BATCH_SIZE: usize = 20;

pub async fn invite_members(
    state: &AppState,
    inviter: &CurrentMember,
    import_id: Uuid,
) -> ApiResult<ImportInviteCounts> {
    let member_ids = sqlx::query_scalar!(
        "SELECT record_id FROM imported_records
         WHERE department_id = ? AND import_id = ? AND record_table = 'members'",
        inviter.department_id,
        import_id,
    )
    .fetch_all(&state.pool)
    .await?;

    let enqueue_mail = state.mailer.start_queue();
    let mut counts = ImportInviteCounts { invited_count: 0, remaining_count: 0 };
    for member_ids in member_ids.chunks(BATCH_SIZE) {
        let mut transaction = state.pool.begin().await?;
        let department = lock_department(&mut transaction, inviter.department_id).await?;
        let mut mails = Vec::new();
        for invitee in list_invitees(&mut transaction, state, department.id, member_ids).await? {
            let (id, now) = (Uuid::now_v7(), state.clock.now());
            match issue_invite(&mut transaction, inviter.as_actor(), id, invitee, now).await {
                Err(error) if error.code == ErrorCode::RateLimited => counts.remaining_count += 1,
                invite => {
                    mails.push(build_invite_mail(
                        state,
                        &invite?,
                        &department.name,
                        &inviter.time_zone,
                    ));
                }
            }
        }
        transaction.commit().await?;
        counts.invited_count += mails.len();
        mails.into_iter().for_each(&enqueue_mail);
    }
    Ok(counts)
}

async fn list_invitees(
    connection: &mut MySqlConnection,
    state: &AppState,
    department_id: Uuid,
    member_ids: &[Uuid],
) -> sqlx::Result<Vec<Invitee>> {
    sqlx::query_as!(
        Invitee,
        "SELECT email AS `email!`, role AS `role: Role`, members.id AS `member_id?`,
                name AS `member_name?`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN members ON members.department_id = ? AND members.id = UNHEX(ids.id)
         WHERE active AND user_id IS NULL AND email IS NOT NULL
           AND NOT EXISTS (SELECT 1 FROM invites
                           WHERE invites.department_id = members.department_id
                             AND member_id = members.id AND used_at IS NULL AND revoked_at IS NULL
                             AND expires_at > ?)",
        encode_id_list(member_ids),
        department_id,
        state.clock.now(),
    )
    .fetch_all(connection)
    .await
}
