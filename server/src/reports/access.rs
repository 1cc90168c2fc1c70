//! Who may read and change a report, and when.

use uuid::Uuid;

use super::models::{Report, ReportStatus};
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::members::{CurrentMember, Permission};

/// `is_listed` says whether the report's personnel include `member`.
pub fn can_read_report(member: &CurrentMember, author_id: Uuid, is_listed: bool) -> bool {
    is_listed || member.id == author_id || member.has_permission(Permission::ReviewReports)
}

impl Report {
    pub fn require_reader(&self, member: &CurrentMember) -> ApiResult<()> {
        if can_read_report(member, self.author_id, self.content.personnel_ids.contains(&member.id))
        {
            return Ok(());
        }
        let detail = format!("member {} is neither authorId nor in personnelIds", member.id);
        Err(ApiError::new(ErrorCode::PermissionDenied, detail))
    }

    pub fn require_editor(&self, member: &CurrentMember) -> ApiResult<()> {
        if member.id == self.author_id {
            return Ok(());
        }
        member.require_permission(Permission::ReviewReports)
    }

    pub fn is_editable(&self) -> bool {
        matches!(self.status, ReportStatus::Draft | ReportStatus::Returned)
    }

    pub fn require_editable(&self) -> ApiResult<()> {
        if self.is_editable() {
            return Ok(());
        }
        let detail = format!("report {} has status {:?}", self.id, self.status);
        Err(ApiError::new(ErrorCode::ReportReadOnly, detail))
    }

    pub fn require_version(&self, version: u32) -> ApiResult<()> {
        if version == self.version {
            return Ok(());
        }
        let detail =
            format!("version ({version}) must equal the stored version ({})", self.version);
        Err(ApiError::new(ErrorCode::VersionConflict, detail))
    }
}
