//! Which reminders a member receives, and the text of the mail that carries them.

use std::collections::HashSet;

use chrono::NaiveDate;
use sqlx::{Decode, Encode};
use uuid::Uuid;

use crate::database::impl_text_column;
use crate::mail::Mail;
use crate::members::Permission;
use crate::members::models::Role;

#[derive(Clone, Copy, PartialEq, Eq, Hash, Encode, Decode)]
#[sqlx(rename_all = "snake_case")]
pub enum ReminderStage {
    /// Before the expiry date.
    Warning,
    /// On or after the expiry date.
    Expiry,
}
impl_text_column!(ReminderStage);

/// Identifies a reminder, which is sent once.
#[derive(PartialEq, Eq, Hash)]
pub struct ReminderKey {
    pub certification_id: Uuid,
    pub expires_on: NaiveDate,
    pub stage: ReminderStage,
    pub recipient_id: Uuid,
}

/// A certification whose expiry date is near enough for a reminder.
pub struct DueCertification {
    pub id: Uuid,
    pub member_id: Uuid,
    pub member_name: String,
    pub name: String,
    pub expires_on: NaiveDate,
}

pub struct Recipient {
    pub member_id: Uuid,
    pub role: Role,
    pub email: String,
}

/// The reminders that one recipient has yet to receive on `today`. It is never empty.
pub struct Digest<'a> {
    recipient: &'a Recipient,
    certifications: Vec<&'a DueCertification>,
    today: NaiveDate,
}

impl DueCertification {
    fn build_reminder_key(&self, recipient: &Recipient, today: NaiveDate) -> ReminderKey {
        let has_days_left = today < self.expires_on;
        ReminderKey {
            certification_id: self.id,
            expires_on: self.expires_on,
            stage: if has_days_left { ReminderStage::Warning } else { ReminderStage::Expiry },
            recipient_id: recipient.member_id,
        }
    }
}

impl<'a> Digest<'a> {
    /// A training officer is reminded of every certification, and any other member of their own.
    pub fn build(
        recipient: &'a Recipient,
        due_certifications: &'a [DueCertification],
        sent_keys: &HashSet<ReminderKey>,
        today: NaiveDate,
    ) -> Option<Self> {
        let is_training_officer = recipient.role == Role::TrainingOfficer;
        let certifications: Vec<_> = due_certifications
            .iter()
            .filter(|due| is_training_officer || due.member_id == recipient.member_id)
            .filter(|due| !sent_keys.contains(&due.build_reminder_key(recipient, today)))
            .collect();
        (!certifications.is_empty()).then_some(Self { recipient, certifications, today })
    }

    pub fn list_reminder_keys(&self) -> Vec<ReminderKey> {
        let certifications = self.certifications.iter();
        certifications.map(|due| due.build_reminder_key(self.recipient, self.today)).collect()
    }

    pub fn build_mail(&self, department_name: &str) -> Mail {
        let summary = match self.certifications.len() {
            1 => "1 certification needs renewal".to_owned(),
            count => format!("{count} certifications need renewal"),
        };
        let (mut own_lines, mut other_lines) = (String::new(), String::new());
        for due in &self.certifications {
            let expiry = describe_expiry(due.expires_on, self.today);
            if due.member_id == self.recipient.member_id {
                own_lines += &format!("- {} {expiry}\n", due.name);
            } else {
                other_lines += &format!("- {}: {} {expiry}\n", due.member_name, due.name);
            }
        }

        let mut body = format!("{summary} at {department_name}.\n\n");
        for (heading, lines) in [("Yours", own_lines), ("Other members", other_lines)] {
            if !lines.is_empty() {
                body += &format!("{heading}:\n{lines}\n");
            }
        }
        body += if self.recipient.role.permissions().contains(&Permission::ManageTraining) {
            "To record a renewal, open Training in Watchdesk and choose Certifications.\n"
        } else {
            "Once you have renewed, show the new card to your training officer.\n"
        };
        let subject = format!("{department_name}: {summary}");
        Mail { recipient: self.recipient.email.clone(), subject, body }
    }
}

fn describe_expiry(expires_on: NaiveDate, today: NaiveDate) -> String {
    let date = expires_on.format("%b %-d, %Y");
    match (expires_on - today).num_days() {
        ..0 => format!("expired on {date}"),
        0 => format!("expires today, {date}"),
        1 => format!("expires tomorrow, {date}"),
        day_count => format!("expires in {day_count} days, on {date}"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn expiry_is_described_relative_to_the_current_date() {
        let today = "2027-01-09".parse().unwrap();
        let cases = [
            ("2027-01-08", "expired on Jan 8, 2027"),
            ("2027-01-09", "expires today, Jan 9, 2027"),
            ("2027-01-10", "expires tomorrow, Jan 10, 2027"),
            ("2027-03-10", "expires in 60 days, on Mar 10, 2027"),
        ];
        for (expires_on, expected) in cases {
            assert_eq!(describe_expiry(expires_on.parse().unwrap(), today), expected);
        }
    }
}
