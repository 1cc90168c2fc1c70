//! A member without `ManageTraining` reads only their own sessions, hours and certifications.

use uuid::Uuid;

use crate::http::ApiResult;
use crate::members::{CurrentMember, Permission};

/// Returns the only member whose records `viewer` may read, or `None` if `viewer` may read all.
pub fn get_member_restriction(viewer: &CurrentMember) -> Option<Uuid> {
    (!viewer.has_permission(Permission::ManageTraining)).then_some(viewer.id)
}

pub fn require_record_access(viewer: &CurrentMember, member_id: Uuid) -> ApiResult<()> {
    if member_id == viewer.id {
        return Ok(());
    }
    viewer.require_permission(Permission::ManageTraining)
}

/// Returns the member to whom a list is limited, by `requested_id` or by the role of `viewer`.
pub fn resolve_member_filter(
    viewer: &CurrentMember,
    requested_id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    let Some(member_id) = requested_id else { return Ok(get_member_restriction(viewer)) };
    require_record_access(viewer, member_id)?;
    Ok(Some(member_id))
}
