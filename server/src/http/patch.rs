//! Applies the fields of a partial update to a stored record.

/// Replaces `stored` when the request has a value for the field.
pub fn apply_change<T>(stored: &mut T, change: Option<impl Into<T>>) {
    if let Some(value) = change {
        *stored = value.into();
    }
}

/// Replaces `stored` when the request has the field, where `null` clears it.
pub fn apply_nullable_change<T>(stored: &mut Option<T>, change: Option<Option<impl Into<T>>>) {
    if let Some(value) = change {
        *stored = value.map(Into::into);
    }
}
