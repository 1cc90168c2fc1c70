//! Who may read an image.

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::queries::get_uploader_id;
use super::references::{MediaOwner, MediaOwnerType, list_media_owners};
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::members::{CurrentMember, Permission};
use crate::reports::access::is_report_reader;
use crate::reports::revisions::get_report_id;

/// Admits the readers of any record that references `key`, or its uploader while none does.
pub async fn require_media_reader(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    key: Uuid,
) -> ApiResult<()> {
    let uploader_id = get_uploader_id(connection, member.department_id, key).await?;
    let owners = list_media_owners(connection, member.department_id, key).await?;
    if owners.is_empty() && uploader_id == member.id {
        return Ok(());
    }
    for owner in owners {
        if can_read_owner(connection, member, owner).await? {
            return Ok(());
        }
    }
    let detail = format!("member {} may read no record that references media {key}", member.id);
    Err(ApiError::new(ErrorCode::PermissionDenied, detail))
}

async fn can_read_owner(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    owner: MediaOwner,
) -> sqlx::Result<bool> {
    match owner.owner_type {
        MediaOwnerType::Report => is_report_reader(connection, member, owner.id).await,
        MediaOwnerType::ReportRevision => {
            let report_id = get_report_id(connection, member.department_id, owner.id).await?;
            is_report_reader(connection, member, report_id).await
        }
        MediaOwnerType::Certification => {
            is_certification_reader(connection, member, owner.id).await
        }
        MediaOwnerType::Inspection | MediaOwnerType::PrePlan => Ok(true),
    }
}

async fn is_certification_reader(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    certification_id: Uuid,
) -> sqlx::Result<bool> {
    let holder_id = sqlx::query_scalar!(
        "SELECT member_id FROM certifications WHERE department_id = ? AND id = ?",
        member.department_id,
        certification_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(holder_id == Some(member.id) || member.has_permission(Permission::ManageTraining))
}
