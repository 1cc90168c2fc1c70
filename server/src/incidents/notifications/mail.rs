use chrono::TimeDelta;
use sqlx::MySqlConnection;

use crate::incidents::models::Incident;
use crate::mail::Mail;
use crate::time_zone::TimeZone;

/// An incident that is entered later than this after its opening raises no alert.
const MAX_ALERT_DELAY: TimeDelta = TimeDelta::hours(1);

/// Returns a mail for each active member who opted in and has a verified address. It omits the
/// notes, which can describe a patient.
pub async fn build_incident_mails(
    connection: &mut MySqlConnection,
    incident: &Incident,
    time_zone: &TimeZone,
) -> sqlx::Result<Vec<Mail>> {
    if incident.created_at - incident.opened_at > MAX_ALERT_DELAY {
        return Ok(Vec::new());
    }

    let Incident { number, address, .. } = incident;
    let type_label = incident.r#type.label();
    let time = time_zone.to_local_time(incident.opened_at).format("%H:%M, %a %b %-d, %Y");
    sqlx::query!(
        "SELECT users.email, departments.name AS department_name
         FROM notification_preferences AS preferences
         JOIN departments ON departments.id = preferences.department_id
         JOIN members
           ON members.department_id = preferences.department_id AND members.id = member_id
         JOIN users ON users.id = members.user_id
         WHERE preferences.department_id = ? AND email_on_new_incident
           AND members.active AND users.email_verified",
        incident.department_id,
    )
    .map(|row| Mail {
        recipient: row.email,
        subject: format!("New call {number}: {type_label} at {address}"),
        body: format!(
            "New call for {}\n\n\
             Number: {number}\nType: {type_label}\nTime: {time}\nAddress: {address}\n\n\
             Open Watchdesk to respond. You can turn these emails off in Settings.\n",
            row.department_name
        ),
    })
    .fetch_all(connection)
    .await
}
