use actix_web::web::Data;
use chrono::{DateTime, NaiveDate, Utc};

use crate::activity::{ActivityAction, NewActivity, record_activity};
use crate::departments::queries::get_department;
use crate::http::ApiResult;
use crate::members::{CurrentMember, Permission};
use crate::state::AppState;

/// One export by a member who is permitted to make it.
pub struct ExportContext {
    pub state: Data<AppState>,
    pub member: CurrentMember,
    /// The start of the export, so that a filter such as `expiry` is the same on every page.
    pub now: DateTime<Utc>,
}

impl ExportContext {
    pub fn authorize_member(state: Data<AppState>, member: CurrentMember) -> ApiResult<Self> {
        member.require_permission(Permission::ManageDepartment)?;
        Ok(Self { now: state.clock.now(), state, member })
    }

    pub fn get_local_date(&self) -> NaiveDate {
        self.member.time_zone.to_local_date(self.now)
    }

    pub fn build_file_name(&self, export_name: &str, extension: &str) -> String {
        format!("{export_name}-{}.{extension}", self.get_local_date())
    }

    pub async fn record_export(&self, export_name: &str) -> sqlx::Result<()> {
        let mut connection = self.state.pool.acquire().await?;
        let department = get_department(&mut connection, self.member.department_id).await?;
        let activity =
            NewActivity::new(ActivityAction::RecordsExported, department.id, department.name)
                .with_subject(export_name);
        record_activity(&mut connection, self.member.as_actor(), activity, self.now).await
    }
}
