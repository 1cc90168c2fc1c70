use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The machine-readable cause of a failed request. Clients choose their text by it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,

    Unauthenticated,
    InvalidCredentials,
    InvalidLink,

    NotMember,
    MemberDeactivated,
    PermissionDenied,
    DepartmentCreationRestricted,

    NotFound,
    InviteNotFound,

    EmailTaken,
    InviteAlreadyUsed,
    InviteExpired,
    AlreadyMember,
    LastAdmin,
    IncidentClosed,
    IncidentNotClosed,
    IncidentVoided,
    InvalidTransition,
    RespondersNotCleared,
    NotResponding,
    ReportAlreadyExists,
    ReportReadOnly,
    ReportNotSubmitted,
    ReportApproved,
    ReportNotApproved,
    VersionConflict,
    ApparatusRemoved,
    OccupancyRemoved,
    AlreadyRenewed,
    RecordInUse,
    ImportRunning,
    ImportExpired,
    NerisDisabled,
    NerisIncomplete,

    PayloadTooLarge,
    MediaQuotaExceeded,
    ValidationFailed,
    RateLimited,

    InternalError,
    ServiceUnavailable,
    StorageFull,
}

impl ErrorCode {
    pub fn get_status_and_title(self) -> (StatusCode, &'static str) {
        use StatusCode as Status;
        match self {
            Self::MalformedRequest => (Status::BAD_REQUEST, "Malformed request"),

            Self::Unauthenticated => (Status::UNAUTHORIZED, "No valid session"),
            Self::InvalidCredentials => (Status::UNAUTHORIZED, "Incorrect email or password"),
            Self::InvalidLink => (Status::UNAUTHORIZED, "Link expired or already used"),

            Self::NotMember => (Status::FORBIDDEN, "Not a member of the department"),
            Self::MemberDeactivated => (Status::FORBIDDEN, "Member deactivated"),
            Self::PermissionDenied => (Status::FORBIDDEN, "Permission denied"),
            Self::DepartmentCreationRestricted => (Status::FORBIDDEN, "Creation restricted"),

            Self::NotFound => (Status::NOT_FOUND, "Not found"),
            Self::InviteNotFound => (Status::NOT_FOUND, "Invite not found"),

            Self::EmailTaken => (Status::CONFLICT, "Email already registered"),
            Self::InviteAlreadyUsed => (Status::CONFLICT, "Invite already used"),
            Self::InviteExpired => (Status::CONFLICT, "Invite expired"),
            Self::AlreadyMember => (Status::CONFLICT, "Already a member"),
            Self::LastAdmin => (Status::CONFLICT, "Last active admin"),
            Self::IncidentClosed => (Status::CONFLICT, "Incident closed"),
            Self::IncidentNotClosed => (Status::CONFLICT, "Incident not closed"),
            Self::IncidentVoided => (Status::CONFLICT, "Incident voided"),
            Self::InvalidTransition => (Status::CONFLICT, "Invalid status transition"),
            Self::RespondersNotCleared => (Status::CONFLICT, "Responders not cleared"),
            Self::NotResponding => (Status::CONFLICT, "Member not responding"),
            Self::ReportAlreadyExists => (Status::CONFLICT, "Report already exists"),
            Self::ReportReadOnly => (Status::CONFLICT, "Report is read-only"),
            Self::ReportNotSubmitted => (Status::CONFLICT, "Report not submitted"),
            Self::ReportApproved => (Status::CONFLICT, "Report approved"),
            Self::ReportNotApproved => (Status::CONFLICT, "Report not approved"),
            Self::VersionConflict => (Status::CONFLICT, "Updated elsewhere — reload"),
            Self::ApparatusRemoved => (Status::CONFLICT, "Apparatus removed"),
            Self::OccupancyRemoved => (Status::CONFLICT, "Occupancy removed"),
            Self::AlreadyRenewed => (Status::CONFLICT, "Certification already renewed"),
            Self::ImportRunning => (Status::CONFLICT, "Import running"),
            Self::ImportExpired => (Status::CONFLICT, "Import expired"),
            Self::NerisDisabled => (Status::CONFLICT, "NERIS not enabled"),
            Self::NerisIncomplete => (Status::CONFLICT, "NERIS section incomplete"),
            Self::RecordInUse => (Status::CONFLICT, "Record in use"),

            Self::PayloadTooLarge => (Status::PAYLOAD_TOO_LARGE, "Payload too large"),
            Self::MediaQuotaExceeded => (Status::PAYLOAD_TOO_LARGE, "Media quota exceeded"),
            Self::ValidationFailed => (Status::UNPROCESSABLE_ENTITY, "Invalid field"),
            Self::RateLimited => (Status::TOO_MANY_REQUESTS, "Too many requests"),

            Self::InternalError => (Status::INTERNAL_SERVER_ERROR, "Internal server error"),
            Self::ServiceUnavailable => (Status::SERVICE_UNAVAILABLE, "Service unavailable"),
            Self::StorageFull => (Status::INSUFFICIENT_STORAGE, "Storage full"),
        }
    }
}

/// The machine-readable cause of one invalid field.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    /// The value has the wrong type or format, or is past a limit that `detail` names.
    InvalidValue,
    TooShort,
    TooMany,
    Negative,
    Duplicate,
    OutOfOrder,
    InFuture,
    YearMismatch,
    IncorrectPassword,
    InvalidImage,
    ImageTooLarge,
    UnsupportedFile,
    UnsupportedEncoding,
    EmptyFile,
    /// The id names no record in this department.
    UnknownReference,
}
