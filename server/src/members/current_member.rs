use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::Permission;
use super::models::Role;
use crate::activity::Actor;
use crate::auth::current_user::{build_revoked_session_error, read_session_id};
use crate::http::{ApiError, ApiResult, ErrorCode, spawn_extraction};
use crate::state::AppState;
use crate::time_zone::TimeZone;

pub const DEPARTMENT_HEADER: &str = "X-Department-Id";

/// The active member behind a department route. It is read from the database on every request,
/// so a sign-out, a deactivation and a role change apply at once.
pub struct CurrentMember {
    pub id: Uuid,
    pub department_id: Uuid,
    pub role: Role,
    pub time_zone: TimeZone,
}

impl CurrentMember {
    pub fn has_permission(&self, permission: Permission) -> bool {
        self.role.permissions().contains(&permission)
    }

    pub fn require_permission(&self, permission: Permission) -> ApiResult<()> {
        if self.has_permission(permission) {
            return Ok(());
        }
        let detail = format!("role {:?} lacks permission {permission:?}", self.role);
        Err(ApiError::new(ErrorCode::PermissionDenied, detail))
    }

    pub fn as_actor(&self) -> Actor {
        Actor { department_id: self.department_id, member_id: self.id }
    }
}

impl FromRequest for CurrentMember {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        spawn_extraction(request, authenticate_member(request.clone()))
    }
}

async fn authenticate_member(request: HttpRequest) -> ApiResult<CurrentMember> {
    let session_id = read_session_id(&request)?;
    let department_id = read_department_id(&request)?;

    let row = sqlx::query!(
        "SELECT members.id AS `id?`, members.role AS `role?: Role`, members.active AS `active?`,
                departments.time_zone AS `time_zone?`
         FROM sessions
         LEFT JOIN members ON members.user_id = sessions.user_id AND members.department_id = ?
         LEFT JOIN departments ON departments.id = members.department_id
         WHERE sessions.id = ?",
        department_id,
        session_id,
    )
    .fetch_optional(&AppState::from_request(&request).pool)
    .await?
    .ok_or_else(build_revoked_session_error)?;

    let (Some(id), Some(role), Some(time_zone)) = (row.id, row.role, row.time_zone) else {
        let detail = format!("the user is not a member of department {department_id}");
        return Err(ApiError::new(ErrorCode::NotMember, detail));
    };
    if row.active != Some(true) {
        return Err(ApiError::new(
            ErrorCode::MemberDeactivated,
            format!("member {id} is deactivated"),
        ));
    }
    let time_zone = time_zone.try_into().map_err(ApiError::internal)?;
    Ok(CurrentMember { id, department_id, role, time_zone })
}

fn read_department_id(request: &HttpRequest) -> ApiResult<Uuid> {
    let header = request.headers().get(DEPARTMENT_HEADER);
    header.and_then(|value| Uuid::try_parse_ascii(value.as_bytes()).ok()).ok_or_else(|| {
        ApiError::new(
            ErrorCode::MalformedRequest,
            format!("{DEPARTMENT_HEADER} header must be a UUID"),
        )
    })
}
