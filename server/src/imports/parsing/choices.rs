use super::text::split_words;
use crate::apparatus::models::ApparatusStatus;
use crate::members::models::Role;

/// A rank such as "Chief" is not a role: permissions are granted only by name.
pub fn parse_role(text: &str) -> Option<Role> {
    match split_words(text).concat().as_str() {
        "admin" | "administrator" => Some(Role::Admin),
        "dispatcher" | "dispatch" => Some(Role::Dispatcher),
        "trainingofficer" | "training" => Some(Role::TrainingOfficer),
        "responder" | "member" | "user" => Some(Role::Responder),
        _ => None,
    }
}

pub fn parse_active(text: &str) -> Option<bool> {
    match split_words(text).concat().as_str() {
        "true" | "t" | "yes" | "y" | "x" | "1" | "active" | "current" | "probationary"
        | "probation" | "reserve" | "volunteer" | "career" | "fulltime" | "parttime" | "leave"
        | "onleave" => Some(true),
        "false" | "f" | "no" | "n" | "0" | "inactive" | "deactivated" | "retired" | "resigned"
        | "terminated" | "former" | "deceased" | "suspended" => Some(false),
        _ => None,
    }
}

pub fn parse_apparatus_status(text: &str) -> Option<ApparatusStatus> {
    match split_words(text).concat().as_str() {
        "inservice" | "active" | "available" | "frontline" | "reserve" | "spare" | "true"
        | "yes" | "y" | "1" => Some(ApparatusStatus::InService),
        "outofservice" | "oos" | "inactive" | "unavailable" | "maintenance" | "repair"
        | "false" | "no" | "n" | "0" => Some(ApparatusStatus::OutOfService),
        "retired" | "sold" | "decommissioned" | "surplus" => Some(ApparatusStatus::Retired),
        _ => None,
    }
}
