//! The layout and formatting that printable pages share.

mod context;
mod html;

pub use context::PrintContext;
pub use html::Html;
