use super::models::Invite;
use crate::auth::links::get_server_url;
use crate::mail::Mail;
use crate::members::models::Role;
use crate::state::AppState;
use crate::time_zone::TimeZone;

pub fn build_invite_mail(
    state: &AppState,
    invite: &Invite,
    department_name: &str,
    time_zone: &TimeZone,
) -> Mail {
    let role = match invite.role {
        Role::Admin => "an admin",
        Role::Dispatcher => "a dispatcher",
        Role::TrainingOfficer => "a training officer",
        Role::Responder => "a responder",
    };
    let body = format!(
        "You're invited to join {department_name} on Watchdesk as {role}.\n\n\
         Your invite code: {code}\n\n\
         1. Open the Watchdesk app. If it asks for a server, enter {server_url}\n\
         2. Sign up, or sign in if you have an account.\n\
         3. Choose \"Enter invite code\" and type the code.\n\n\
         The code works once and expires on {expiry} {zone_abbreviation}.\n",
        code = invite.code,
        server_url = get_server_url(&state.config),
        expiry = time_zone.to_local_time(invite.expires_at).format("%B %-d, %Y at %H:%M"),
        zone_abbreviation = time_zone.get_abbreviation(invite.expires_at),
    );
    Mail {
        recipient: invite.email.clone(),
        subject: format!("You're invited to join {department_name} on Watchdesk"),
        body,
    }
}
