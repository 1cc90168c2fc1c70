//! Who may read and change a report, and when.

use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{Report, ReportStatus};
use super::queries::{find_incident_id, find_report_summary};
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::members::{CurrentMember, Permission};

/// `is_listed` says whether the report's personnel include `member`.
pub fn can_read_report(member: &CurrentMember, author_id: Uuid, is_listed: bool) -> bool {
    is_listed || member.id == author_id || member.has_permission(Permission::ReviewReports)
}

pub async fn is_report_reader(
    connection: &mut MySqlConnection,
    member: &CurrentMember,
    report_id: Uuid,
) -> sqlx::Result<bool> {
    let incident_id = find_incident_id(connection, member.department_id, report_id).await?;
    let Some(incident_id) = incident_id else { return Ok(false) };
    let summary = find_report_summary(connection, member, incident_id).await?;
    Ok(summary.is_some_and(|summary| summary.is_readable))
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
        Err(self.build_status_error(ErrorCode::ReportReadOnly))
    }

    /// Fails with `code` unless the report has `status`.
    pub fn require_status(&self, status: ReportStatus, code: ErrorCode) -> ApiResult<()> {
        if self.status == status {
            return Ok(());
        }
        Err(self.build_status_error(code))
    }

    fn build_status_error(&self, code: ErrorCode) -> ApiError {
        ApiError::new(code, format!("report {} has status {:?}", self.id, self.status))
    }

    /// Returns whether a request at `version` to set `status` has already taken effect. Setting a
    /// status increments the version, so a repeated request is at most one version behind.
    pub fn is_repeated_transition(&self, status: ReportStatus, version: u32) -> bool {
        self.status == status && (self.version - 1..=self.version).contains(&version)
    }
}
