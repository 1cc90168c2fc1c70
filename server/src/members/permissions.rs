use serde::Serialize;
use utoipa::ToSchema;

use super::models::Role;

/// An action that only some roles may take. Every active member may take any other.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Permission {
    /// Open, edit, close and reopen incidents, assign apparatus, and set another member's status.
    DispatchIncidents,
    ViewLocations,
    VoidIncidents,
    /// Read, edit, approve and return every report.
    ReviewReports,
    /// Record training and certifications, and view everyone's.
    ManageTraining,
    ManageMembers,
    ManageApparatus,
    /// Edit occupancies, pre-plans and other members' inspections.
    ManageOccupancies,
    /// Edit the department's profile and stations, and import and export its records.
    ManageDepartment,
}

impl Role {
    pub fn permissions(self) -> &'static [Permission] {
        use Permission::*;
        match self {
            Self::Admin => &[
                DispatchIncidents,
                ViewLocations,
                VoidIncidents,
                ReviewReports,
                ManageTraining,
                ManageMembers,
                ManageApparatus,
                ManageOccupancies,
                ManageDepartment,
            ],
            Self::Dispatcher => &[DispatchIncidents, ViewLocations],
            Self::TrainingOfficer => &[ManageTraining],
            Self::Responder => &[],
        }
    }
}
