use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::http::{ApiError, ApiResult, ErrorCode};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum TokenKind {
    Access,
    Refresh,
}

impl TokenKind {
    pub fn lifetime(self) -> TimeDelta {
        match self {
            Self::Access => TimeDelta::minutes(15),
            // A volunteer's session must outlast the months between two incidents.
            Self::Refresh => TimeDelta::days(180),
        }
    }
}

#[derive(Serialize, Deserialize)]
pub struct Claims {
    kind: TokenKind,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    pub generation: u32,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    expires_at: DateTime<Utc>,
}

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenSigner {
    pub fn new(secret: &str) -> Self {
        let mut validation = Validation::new(Algorithm::HS256);
        // `verify_token` checks expiry against the application's clock, with no leeway.
        validation.validate_exp = false;
        Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes()).expect("secret is not empty"),
            decoding_key: DecodingKey::from_secret(secret.as_bytes()).expect("secret is not empty"),
            validation,
        }
    }

    pub fn sign_token(
        &self,
        kind: TokenKind,
        session_id: Uuid,
        generation: u32,
        now: DateTime<Utc>,
    ) -> ApiResult<String> {
        let claims = Claims { kind, session_id, generation, expires_at: now + kind.lifetime() };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    pub fn verify_token(
        &self,
        kind: TokenKind,
        token: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<Claims> {
        match jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation) {
            Ok(data) if data.claims.kind == kind && now < data.claims.expires_at => Ok(data.claims),
            _ => Err(ApiError::new(
                ErrorCode::Unauthenticated,
                format!("{kind:?} token is invalid or expired"),
            )),
        }
    }
}
