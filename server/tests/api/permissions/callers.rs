//! The callers of each operation, and the outcome that each must get.

use super::table::{Access, Row};
use super::variables::MARKER;
use crate::members::deactivate_member;
use crate::neris::support::enable_neris;
use crate::support::*;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Caller {
    NoSession,
    /// An admin, so that only the deactivation can cause a refusal.
    DeactivatedAdmin,
    /// Another department's admin, who sends this department's `X-Department-Id`.
    ForeignAdminWithTargetHeader,
    /// Another department's admin, who sends their own header with this department's record ids.
    ForeignAdminWithOwnHeader,
    /// An active member, by their letter in the table.
    Member(char),
}

#[derive(Debug)]
pub enum Outcome {
    Success,
    SuccessWithoutMarker,
    Problem(u16, &'static str),
    /// A 404, or the field error `unknown_reference`, for an id in the body.
    UnknownReference,
}

/// Returns a client for each caller of the department of `founder`.
pub async fn create_callers(app: &TestApp, founder: &Client) -> Vec<(Caller, Client)> {
    let mut anonymous = app.create_anonymous_client();
    anonymous.department_id = founder.department_id.clone();
    anonymous.email = founder.email.clone();

    let deactivated = app.create_member(founder, "admin").await;
    deactivate_member(founder, &deactivated.member_id).await;

    // No caller is a department's last admin, who could not delete their account.
    let foreign_founder = app.create_admin().await;
    let foreign_admin = app.create_member(&foreign_founder, "admin").await;
    enable_neris(&foreign_admin).await;
    let mut non_member = app.create_member(&foreign_founder, "admin").await;
    non_member.department_id = founder.department_id.clone();

    vec![
        (Caller::NoSession, anonymous),
        (Caller::DeactivatedAdmin, deactivated),
        (Caller::ForeignAdminWithTargetHeader, non_member),
        (Caller::ForeignAdminWithOwnHeader, foreign_admin),
        (Caller::Member('R'), app.create_member(founder, "responder").await),
        (Caller::Member('D'), app.create_member(founder, "dispatcher").await),
        (Caller::Member('T'), app.create_member(founder, "training_officer").await),
        (Caller::Member('O'), app.create_named_member(founder, "responder", MARKER).await),
        (Caller::Member('A'), app.create_member(founder, "admin").await),
    ]
}

pub fn get_expected_outcome(row: &Row, caller: Caller) -> Outcome {
    match (row.access, caller) {
        (Access::Public, _) => Outcome::Success,
        (_, Caller::NoSession) => Outcome::Problem(401, "unauthenticated"),
        (Access::User, _) => Outcome::Success,
        (_, Caller::DeactivatedAdmin) => Outcome::Problem(403, "member_deactivated"),
        (_, Caller::ForeignAdminWithTargetHeader) => Outcome::Problem(403, "not_member"),
        (_, Caller::ForeignAdminWithOwnHeader) if row.path.contains('$') => {
            Outcome::Problem(404, "not_found")
        }
        (_, Caller::ForeignAdminWithOwnHeader) if row.has_record_id_in_body() => {
            Outcome::UnknownReference
        }
        (_, Caller::ForeignAdminWithOwnHeader) => Outcome::SuccessWithoutMarker,
        (Access::Members(letters), Caller::Member(letter)) if letters.contains(letter) => {
            Outcome::Success
        }
        (Access::Members(_), Caller::Member(_)) => Outcome::Problem(403, "permission_denied"),
    }
}

impl Outcome {
    pub fn matches_response(&self, response: &TestResponse) -> bool {
        let TestResponse { status, body, .. } = response;
        let is_success = (200..300).contains(status);
        match self {
            Self::Success => is_success,
            Self::SuccessWithoutMarker => is_success && !body.to_string().contains(MARKER),
            Self::Problem(expected_status, code) => {
                status == expected_status && body["code"] == *code
            }
            Self::UnknownReference => {
                body["code"] == "not_found" || body["errors"][0]["code"] == "unknown_reference"
            }
        }
    }
}
