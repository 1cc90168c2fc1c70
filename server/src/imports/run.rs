//! The background task of an import or an undo.
//!
//! A department has at most one, so a plan's duplicate check holds until its last batch. The task
//! renews a lease on the import's row, and an import whose lease has expired reads as `failed`.

use std::time::Duration;

use actix_web::rt::spawn;
use actix_web::web::Data;
use chrono::TimeDelta;
use sqlx::MySqlConnection;
use tokio::time::timeout;
use uuid::Uuid;

use super::models::{Import, ImportStatus};
use crate::activity::{ActivityAction, Actor, NewActivity, record_activity};
use crate::database::retry_on_deadlock;
use crate::departments::queries::lock_department;
use crate::http::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const LEASE_DURATION: TimeDelta = TimeDelta::seconds(30);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(5);

/// Records per transaction. A live incident of the same year waits for at most one batch.
pub const BATCH_SIZE: usize = 500;

#[derive(Clone)]
pub struct Run {
    pub state: Data<AppState>,
    pub actor: Actor,
    pub import_id: Uuid,
    id: Uuid,
}

pub fn build_running_error(import_id: Uuid) -> ApiError {
    ApiError::new(
        ErrorCode::ImportRunning,
        format!("import {import_id} is running or being undone"),
    )
}

impl Run {
    /// Takes the lease and sets `status`. Returns `None` if the import already has that status.
    pub async fn acquire_lease(
        state: &Data<AppState>,
        actor: Actor,
        import_id: Uuid,
        status: ImportStatus,
    ) -> ApiResult<Option<Self>> {
        let now = state.clock.now();
        let mut transaction = state.pool.begin().await?;
        lock_department(&mut transaction, actor.department_id).await?;
        let holder = sqlx::query!(
            "SELECT id, status AS `status: ImportStatus` FROM imports
             WHERE department_id = ? AND lease_expires_at > ?",
            actor.department_id,
            now,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        if let Some(holder) = holder {
            let is_repeat = holder.id == import_id && holder.status == status;
            return if is_repeat { Ok(None) } else { Err(build_running_error(holder.id)) };
        }

        let run = Self { state: state.clone(), actor, import_id, id: Uuid::now_v7() };
        let is_import = status == ImportStatus::Running;
        // Assignments apply in order. An import after an undo counts from the records that remain.
        sqlx::query!(
            "UPDATE imports
             SET status = ?, run_id = ?, lease_expires_at = ?,
                 created_count = created_count - IF(?, deleted_count, 0),
                 deleted_count = IF(?, 0, deleted_count)
             WHERE department_id = ? AND id = ?",
            status,
            run.id,
            now + LEASE_DURATION,
            is_import,
            is_import,
            actor.department_id,
            import_id,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
        Ok(Some(run))
    }

    /// Runs `work` in its own task, then sets `final_status`, or `failed` on an error or a panic.
    pub fn spawn_work(
        self,
        final_status: ImportStatus,
        work: impl Future<Output = ApiResult<()>> + 'static,
    ) {
        let monitor = self.state.database_monitor.clone();
        let mut task = spawn(async move { monitor.cancel_on_outage(work).await });
        spawn(async move {
            let monitor = &self.state.database_monitor;
            let result = loop {
                if let Ok(result) = timeout(LEASE_RENEWAL_INTERVAL, &mut task).await {
                    break result.map_err(ApiError::internal).flatten();
                }
                let renewal = self.run_transaction(async |_| Ok(()));
                self.log_failure(monitor.cancel_on_outage(renewal).await);
            };
            let status = if result.is_ok() { final_status } else { ImportStatus::Failed };
            self.log_failure(result);
            let release = retry_on_deadlock(async || self.release_lease(status).await);
            self.log_failure(monitor.cancel_on_outage(release).await);
        });
    }

    fn log_failure(&self, result: ApiResult<()>) {
        if let Err(error) = result {
            tracing::error!(import_id = %self.import_id, %error, "import run failed");
        }
    }

    /// Runs `work` in a transaction that renews the lease, and again after a deadlock.
    pub async fn run_transaction<T>(
        &self,
        work: impl AsyncFn(&mut MySqlConnection) -> sqlx::Result<T>,
    ) -> ApiResult<T> {
        retry_on_deadlock(async || {
            let mut transaction = self.state.pool.begin().await?;
            self.renew_lease(&mut transaction).await?;
            let output = work(&mut transaction).await?;
            transaction.commit().await?;
            Ok(output)
        })
        .await
    }

    /// Fails once the lease has expired, because another run may have started.
    async fn renew_lease(&self, connection: &mut MySqlConnection) -> ApiResult<()> {
        let now = self.state.clock.now();
        let result = sqlx::query!(
            "UPDATE imports SET lease_expires_at = ?
             WHERE department_id = ? AND id = ? AND run_id = ? AND lease_expires_at > ?",
            now + LEASE_DURATION,
            self.actor.department_id,
            self.import_id,
            self.id,
            now,
        )
        .execute(connection)
        .await?;
        if result.rows_affected() == 0 {
            let detail = format!("the lease of run {} has expired", self.id);
            return Err(ApiError::new(ErrorCode::ServiceUnavailable, detail));
        }
        Ok(())
    }

    async fn release_lease(&self, status: ImportStatus) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE imports SET status = ?, run_id = NULL, lease_expires_at = NULL
             WHERE department_id = ? AND id = ? AND run_id = ?",
            status,
            self.actor.department_id,
            self.import_id,
            self.id,
        )
        .execute(&self.state.pool)
        .await?;
        Ok(())
    }

    pub async fn add_counts(
        &self,
        connection: &mut MySqlConnection,
        created_count: usize,
        deleted_count: usize,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE imports SET created_count = created_count + ?, deleted_count = deleted_count + ?
             WHERE department_id = ? AND id = ?",
            created_count as u64,
            deleted_count as u64,
            self.actor.department_id,
            self.import_id,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    pub async fn record_activity(
        &self,
        connection: &mut MySqlConnection,
        action: ActivityAction,
        import: &Import,
    ) -> sqlx::Result<()> {
        let activity = NewActivity::new(action, self.actor.department_id, &import.file_name)
            .with_subject(import.entity_type);
        record_activity(connection, self.actor, activity, self.state.clock.now()).await
    }
}
