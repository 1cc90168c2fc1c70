use serde::{Deserialize, Serialize};
use sqlx::{Decode, Encode};
use utoipa::ToSchema;

use crate::database::impl_text_column;

/// The kind of record that an activity entry's `entityId` names.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum EntityType {
    Department,
    Station,
    Member,
    Invite,
    Incident,
    Report,
    Apparatus,
    TrainingSession,
    Certification,
    Occupancy,
    Inspection,
    Note,
}
impl_text_column!(EntityType);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ActivityAction {
    DepartmentCreated,
    DepartmentUpdated,
    TrainingTargetsUpdated,
    ResponseGoalUpdated,
    NerisSettingsUpdated,
    RecordsImported,
    ImportUndone,
    RecordsExported,

    StationCreated,
    StationUpdated,
    StationDeleted,

    MemberJoined,
    MemberAdded,
    MemberUpdated,
    MemberRoleChanged,
    MemberDeactivated,
    MemberReactivated,
    AccountDeleted,

    InviteCreated,
    InviteResent,
    InviteRevoked,

    IncidentOpened,
    IncidentUpdated,
    IncidentClosed,
    IncidentReopened,
    IncidentVoided,
    ResponderResponding,
    ResponderOnScene,
    ResponderCleared,
    ResponderForceCleared,
    ApparatusAssigned,
    ApparatusUnassigned,
    ApparatusTimesUpdated,

    ReportStarted,
    ReportSaved,
    ReportSubmitted,
    ReportApproved,
    ReportReturned,
    ReportAmended,
    ReportReassigned,
    ReportDiscarded,
    ReportPrinted,
    ReportExported,

    ApparatusCreated,
    ApparatusUpdated,
    ApparatusRemoved,
    EquipmentAdded,
    EquipmentUpdated,
    EquipmentRemoved,
    EquipmentChecked,
    DefectResolved,
    MaintenanceRecorded,
    MaintenanceUpdated,
    MaintenanceDeleted,

    TrainingRecorded,
    TrainingUpdated,
    TrainingDeleted,

    CertificationAdded,
    CertificationUpdated,
    CertificationRenewed,
    CertificationDeleted,

    OccupancyCreated,
    OccupancyUpdated,
    OccupancyDeleted,
    OccupancyRestored,
    PrePlanSaved,
    PrePlanDeleted,

    InspectionRecorded,
    InspectionUpdated,
    InspectionDeleted,

    NoteAdded,
}
impl_text_column!(ActivityAction);

impl ActivityAction {
    pub fn entity_type(self) -> EntityType {
        use ActivityAction::*;
        match self {
            DepartmentCreated
            | DepartmentUpdated
            | TrainingTargetsUpdated
            | ResponseGoalUpdated
            | NerisSettingsUpdated
            | RecordsImported
            | ImportUndone
            | RecordsExported => EntityType::Department,
            StationCreated | StationUpdated | StationDeleted => EntityType::Station,
            MemberJoined | MemberAdded | MemberUpdated | MemberRoleChanged | MemberDeactivated
            | MemberReactivated | AccountDeleted => EntityType::Member,
            InviteCreated | InviteResent | InviteRevoked => EntityType::Invite,
            IncidentOpened
            | IncidentUpdated
            | IncidentClosed
            | IncidentReopened
            | IncidentVoided
            | ResponderResponding
            | ResponderOnScene
            | ResponderCleared
            | ResponderForceCleared
            | ApparatusAssigned
            | ApparatusUnassigned
            | ApparatusTimesUpdated => EntityType::Incident,
            ReportStarted | ReportSaved | ReportSubmitted | ReportApproved | ReportReturned
            | ReportAmended | ReportReassigned | ReportDiscarded | ReportPrinted
            | ReportExported => EntityType::Report,
            ApparatusCreated | ApparatusUpdated | ApparatusRemoved | EquipmentAdded
            | EquipmentUpdated | EquipmentRemoved | EquipmentChecked | DefectResolved
            | MaintenanceRecorded | MaintenanceUpdated | MaintenanceDeleted => {
                EntityType::Apparatus
            }
            TrainingRecorded | TrainingUpdated | TrainingDeleted => EntityType::TrainingSession,
            CertificationAdded | CertificationUpdated | CertificationRenewed
            | CertificationDeleted => EntityType::Certification,
            OccupancyCreated | OccupancyUpdated | OccupancyDeleted | OccupancyRestored
            | PrePlanSaved | PrePlanDeleted => EntityType::Occupancy,
            InspectionRecorded | InspectionUpdated | InspectionDeleted => EntityType::Inspection,
            NoteAdded => EntityType::Note,
        }
    }
}
