//! Writes timeline entries with their activity entries. The caller then saves the incident's
//! state, which follows from the timeline.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{EntryKind, ResponderState, ResponderStatus, StatusChange};
use super::queries::{insert_responder_status, lock_responder};
use super::timeline::Timeline;
use crate::activity::{ActivityAction, Actor, NewActivity, record_activity};
use crate::http::{ApiError, ApiResult, ErrorCode, FieldError, FieldErrorCode};
use crate::incidents::lock::LockedIncident;
use crate::members::queries::get_member;

pub struct Recorder<'a> {
    pub actor: Actor,
    pub incident: &'a LockedIncident,
    pub now: DateTime<Utc>,
}

impl Recorder<'_> {
    /// Stores `change` and appends it to `timeline`, which must have every stored entry.
    pub async fn record_status_change(
        &self,
        connection: &mut MySqlConnection,
        timeline: &mut Timeline,
        change: StatusChange,
        kind: EntryKind,
    ) -> ApiResult<()> {
        let Actor { department_id, member_id: recorded_by } = self.actor;
        let responder = lock_responder(connection, department_id, change.member_id).await?;
        if !responder.active
            && kind == EntryKind::Current
            && change.state != ResponderState::Cleared
        {
            return Err(self.build_deactivated_error(change.member_id));
        }
        let recorded_by_name = if recorded_by == change.member_id {
            responder.name.clone()
        } else {
            get_member(connection, department_id, recorded_by).await?.name
        };

        let entry = ResponderStatus {
            id: change.id,
            incident_id: self.incident.id,
            member_id: change.member_id,
            member_name: responder.name,
            member_rank: responder.rank_title,
            state: change.state,
            changed_at: self.now,
            occurred_at: change.occurred_at,
            recorded_by,
            recorded_by_name,
            is_forced: kind == EntryKind::Forced,
            is_historical: kind == EntryKind::Historical,
        };
        insert_responder_status(connection, department_id, timeline.entries.len(), &entry).await?;
        record_activity(connection, self.actor, self.build_activity(&entry), self.now).await?;
        timeline.entries.push(entry);
        Ok(())
    }

    pub async fn force_clear_members(
        &self,
        connection: &mut MySqlConnection,
        timeline: &mut Timeline,
        member_ids: &[Uuid],
    ) -> ApiResult<()> {
        for &member_id in member_ids {
            let change = StatusChange {
                id: Uuid::now_v7(),
                member_id,
                state: ResponderState::Cleared,
                occurred_at: self.now,
            };
            self.record_status_change(connection, timeline, change, EntryKind::Forced).await?;
        }
        Ok(())
    }

    fn build_activity(&self, entry: &ResponderStatus) -> NewActivity {
        let activity = self.incident.build_activity(match entry.state {
            ResponderState::Responding => ActivityAction::ResponderResponding,
            ResponderState::OnScene => ActivityAction::ResponderOnScene,
            ResponderState::Cleared if entry.is_forced => ActivityAction::ResponderForceCleared,
            ResponderState::Cleared => ActivityAction::ResponderCleared,
        });
        if entry.member_id != entry.recorded_by || entry.is_forced {
            return activity.with_subject(&entry.member_name);
        }
        activity
    }

    fn build_deactivated_error(&self, member_id: Uuid) -> ApiError {
        if member_id == self.actor.member_id {
            let detail = format!("member {member_id} is deactivated");
            return ApiError::new(ErrorCode::MemberDeactivated, detail);
        }
        let message = format!("({member_id}) must be an active member");
        FieldError::new("memberId", FieldErrorCode::InvalidValue, message).into()
    }
}
