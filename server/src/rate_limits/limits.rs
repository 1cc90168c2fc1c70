use chrono::TimeDelta;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::ClientIp;
use crate::http::{ApiError, ErrorCode};

const MAX_ATTEMPTS_PER_ACCOUNT: u32 = 10;
/// A whole station shares one IP address.
const MAX_ATTEMPTS_PER_IP: u32 = 500;
const MAX_ATTEMPTS_PER_DEPARTMENT: u32 = 2000;
/// Everyone whom a department can invite in a day can sign up at once, on one network.
const MAX_SIGN_UPS_PER_IP: u32 = 2000;

/// What is counted.
#[derive(Clone, Copy, Debug)]
pub enum RateLimit {
    SignUps,
    FailedSignIns,
    IncorrectPasswords,
    MagicLinkRequests,
    VerificationMails,
    UnknownInviteCodes,
    Invites,
}

/// Whose attempts are counted.
#[derive(Clone, Copy)]
pub enum Subject<'a> {
    Email(&'a str),
    User(Uuid),
    Ip(ClientIp),
    Department(Uuid),
}

impl RateLimit {
    /// The duration of a window, which starts at its first counted attempt.
    pub(super) fn window(self) -> TimeDelta {
        match self {
            Self::Invites => TimeDelta::days(1),
            _ => TimeDelta::minutes(15),
        }
    }

    pub(super) fn get_max_attempts(self, subject: Subject) -> u32 {
        match (self, subject) {
            (Self::SignUps, _) => MAX_SIGN_UPS_PER_IP,
            (_, Subject::Email(_) | Subject::User(_)) => MAX_ATTEMPTS_PER_ACCOUNT,
            (_, Subject::Ip(_)) => MAX_ATTEMPTS_PER_IP,
            (_, Subject::Department(_)) => MAX_ATTEMPTS_PER_DEPARTMENT,
        }
    }

    pub(super) fn hash_key(self, subject: Subject) -> Vec<u8> {
        let identifier = match subject {
            Subject::Email(email) => email.to_owned(),
            Subject::User(id) | Subject::Department(id) => id.to_string(),
            Subject::Ip(ip) => ip.to_network().to_string(),
        };
        Sha256::digest(format!("{self:?} {identifier}")).to_vec()
    }

    pub(super) fn build_error(self, subject: Subject, remaining_time: TimeDelta) -> ApiError {
        let attempt_name = match self {
            Self::SignUps => "sign-ups",
            Self::FailedSignIns => "failed sign-ins",
            Self::IncorrectPasswords => "incorrect passwords",
            Self::MagicLinkRequests => "magic-link requests",
            Self::VerificationMails => "verification mails",
            Self::UnknownInviteCodes => "unknown invite codes",
            Self::Invites => "invites",
        };
        let subject_name = match subject {
            Subject::Email(_) | Subject::User(_) => "account",
            Subject::Ip(_) => "IP address",
            Subject::Department(_) => "department",
        };
        let retry_seconds = remaining_time.as_seconds_f64().ceil() as i64;
        let detail = format!(
            "the limit is {} {attempt_name} per {} minutes per {subject_name}; \
             retry in {retry_seconds} seconds",
            self.get_max_attempts(subject),
            self.window().num_minutes(),
        );
        ApiError::new(ErrorCode::RateLimited, detail).with_retry_after(retry_seconds)
    }
}
