use std::ops::RangeInclusive;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use serde::Deserialize;
use sqlx::MySqlPool;
use tokio::sync::Semaphore;
use utoipa::ToSchema;

use crate::cpu_tasks::run_cpu_task;
use crate::http::{ApiError, ApiResult};

const PASSWORD_LENGTHS: RangeInclusive<usize> = 8..=256;

/// Each hash takes 19 MiB and a core, so a burst of sign-ins must not run all at once.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(2);

#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Password, min_length = 8, max_length = 256)]
pub struct NewPassword(String);

impl TryFrom<String> for NewPassword {
    type Error = String;

    fn try_from(password: String) -> Result<Self, String> {
        if !PASSWORD_LENGTHS.contains(&password.chars().count()) {
            let (min_length, max_length) = PASSWORD_LENGTHS.into_inner();
            return Err(format!("must have {min_length} to {max_length} characters"));
        }
        Ok(Self(password))
    }
}

pub async fn hash_password(password: NewPassword) -> ApiResult<String> {
    let hasher = Argon2::default();
    let result = run_hasher(move || hasher.hash_password(password.0.as_bytes())).await?;
    Ok(result.map_err(ApiError::internal)?.to_string())
}

/// Returns the stored hash of the account with `email`, if `password` matches it. Without a stored
/// hash it still hashes once, so that timing does not reveal unknown accounts.
pub async fn verify_password(
    pool: &MySqlPool,
    email: &str,
    password: String,
) -> ApiResult<Option<String>> {
    let stored_hash = sqlx::query_scalar!("SELECT password_hash FROM users WHERE email = ?", email)
        .fetch_optional(pool)
        .await?;
    let Some(stored_hash) = stored_hash.flatten() else {
        hash_password(NewPassword(password)).await?;
        return Ok(None);
    };
    let hash = PasswordHash::new(&stored_hash).map_err(ApiError::internal)?;
    let result =
        run_hasher(move || Argon2::default().verify_password(password.as_bytes(), &hash)).await?;
    Ok(result.is_ok().then_some(stored_hash))
}

async fn run_hasher<T: Send + 'static>(
    hasher: impl FnOnce() -> T + Send + 'static,
) -> ApiResult<T> {
    let _permit = HASHING_PERMITS.acquire().await.map_err(ApiError::internal)?;
    run_cpu_task(|| Ok(hasher())).await
}
