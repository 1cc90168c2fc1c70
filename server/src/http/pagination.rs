//! Keyset pagination. A cursor is the sort key of a page's last row, as base64url-encoded JSON.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{ApiResult, FieldError, FieldErrorCode};
use crate::values::BoundedInteger;

const DEFAULT_PAGE_SIZE: u32 = 50;
const MAX_PAGE_SIZE: u32 = 200;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
pub struct PageQuery {
    #[param(value_type = Option<u32>, minimum = 1, maximum = 200, default = 50)]
    limit: Option<BoundedInteger<1, MAX_PAGE_SIZE>>,
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
}

impl PageQuery {
    /// Requests a page of `MAX_PAGE_SIZE` rows.
    pub fn from_cursor(cursor: Option<String>) -> Self {
        Self { limit: Some(BoundedInteger::MAX), cursor }
    }

    fn page_size(&self) -> u32 {
        self.limit.map_or(DEFAULT_PAGE_SIZE, |size| *size)
    }

    /// The SQL `LIMIT`: one row more than the page size, which shows whether a next page exists.
    pub fn row_limit(&self) -> u32 {
        self.page_size() + 1
    }

    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else { return Ok(None) };
        let bytes = BASE64_URL_SAFE_NO_PAD.decode(cursor).unwrap_or_default();
        serde_json::from_slice(&bytes).map(Some).map_err(|_| {
            let message = "must be a nextCursor value from this route";
            FieldError::new("cursor", FieldErrorCode::InvalidValue, message).into()
        })
    }

    /// Builds a page from `rows`, which were fetched with [`Self::row_limit`].
    pub fn build_page<T, Key: Serialize>(
        &self,
        mut rows: Vec<T>,
        get_key: impl Fn(&T) -> Key,
    ) -> Page<T> {
        let page_size = self.page_size() as usize;
        let next_cursor = (rows.len() > page_size).then(|| {
            let key = serde_json::json!(get_key(&rows[page_size - 1]));
            BASE64_URL_SAFE_NO_PAD.encode(key.to_string())
        });
        rows.truncate(page_size);
        Page { items: rows, next_cursor }
    }
}
