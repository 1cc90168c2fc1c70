//! Buildings that the department inspects and plans for.

mod address;
mod address_words;
pub mod matching;
pub mod routes;
