//! Who may read an image.

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::queries::get_uploader_id;
use super::references::{MediaOwner, MediaOwnerType, list_media_owners};
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::members::{CurrentMember, Permission};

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
        if can_read_owner(member, owner) {
            return Ok(());
        }
    }
    let detail = format!("member {} may read no record that references media {key}", member.id);
    Err(ApiError::new(ErrorCode::PermissionDenied, detail))
}

fn can_read_owner(member: &CurrentMember, owner: MediaOwner) -> bool {
    match owner.owner_type {
        MediaOwnerType::Inspection | MediaOwnerType::PrePlan => true,
        MediaOwnerType::Certification => member.has_permission(Permission::ManageTraining),
        MediaOwnerType::Report | MediaOwnerType::ReportRevision => {
            member.has_permission(Permission::ReviewReports)
        }
    }
}
