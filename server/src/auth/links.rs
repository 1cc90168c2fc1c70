//! Single-use links that prove access to a mailbox.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::{Encode, MySqlConnection};

use crate::config::Config;
use crate::database::impl_text_column;
use crate::mail::Mail;
use crate::state::AppState;

#[derive(Clone, Copy, Encode)]
#[sqlx(rename_all = "snake_case")]
pub enum LinkPurpose {
    SignIn,
    VerifyEmail,
}
impl_text_column!(LinkPurpose);

impl LinkPurpose {
    /// The last path segment of the server's page, and the route that it opens in the app.
    pub fn route_name(self) -> &'static str {
        match self {
            Self::SignIn => "magic-link",
            Self::VerifyEmail => "verify-email",
        }
    }

    fn lifetime(self) -> TimeDelta {
        match self {
            Self::SignIn => TimeDelta::minutes(15),
            Self::VerifyEmail => TimeDelta::hours(24),
        }
    }

    fn build_mail(self, recipient: &str, url: &str) -> Mail {
        let (subject, body) = match self {
            Self::SignIn => (
                "Sign in to Watchdesk",
                format!(
                    "Open this link on your phone to sign in to Watchdesk:\n\n{url}\n\n\
                     It works once and expires in {} minutes. Don't forward it: whoever has it \
                     can sign in as you.\n\n\
                     If you didn't ask for it, you can ignore this email.\n",
                    self.lifetime().num_minutes()
                ),
            ),
            Self::VerifyEmail => (
                "Verify your email for Watchdesk",
                format!(
                    "To verify this address, open this link on the phone where you're signed in \
                     to Watchdesk:\n\n{url}\n\n\
                     It expires in {} hours. You can get a new one in Settings.\n\n\
                     If you didn't create an account, ignore this email and don't forward it.\n",
                    self.lifetime().num_hours()
                ),
            ),
        };
        Mail { recipient: recipient.to_owned(), subject: subject.to_owned(), body }
    }
}

/// Returns `PUBLIC_URL` without a trailing slash.
pub fn get_server_url(config: &Config) -> &str {
    config.public_url.as_str().trim_end_matches('/')
}

/// Returns 256 random bits as base64url.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

/// Stores a new token and returns the mail with its link, to be sent after the commit.
pub async fn create_link_mail(
    connection: &mut MySqlConnection,
    state: &AppState,
    purpose: LinkPurpose,
    email: &str,
) -> sqlx::Result<Mail> {
    let token = generate_token();
    sqlx::query!(
        "INSERT INTO link_tokens (token_hash, purpose, email, expires_at) VALUES (?, ?, ?, ?)",
        hash_token(&token),
        purpose,
        email,
        state.clock.now() + purpose.lifetime(),
    )
    .execute(connection)
    .await?;

    // A browser never sends the fragment, so no proxy or server can log the token.
    let server_url = get_server_url(&state.config);
    let url = format!("{server_url}/links/{}#token={token}", purpose.route_name());
    Ok(purpose.build_mail(email, &url))
}

/// Returns the address that `token` was mailed to. Only `consume_token` validates a token.
pub async fn find_token_email(
    connection: &mut MySqlConnection,
    token: &str,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!("SELECT email FROM link_tokens WHERE token_hash = ?", hash_token(token))
        .fetch_optional(connection)
        .await
}

/// Deletes `token` and returns true, if it is unexpired and was mailed to `email` for `purpose`.
pub async fn consume_token(
    connection: &mut MySqlConnection,
    purpose: LinkPurpose,
    email: &str,
    token: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM link_tokens
         WHERE token_hash = ? AND purpose = ? AND email = ? AND expires_at > ?",
        hash_token(token),
        purpose,
        email,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_link_tokens(connection: &mut MySqlConnection, email: &str) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM link_tokens WHERE email = ?", email).execute(connection).await?;
    Ok(())
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
