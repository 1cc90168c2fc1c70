//! The filtered list of incidents, and the inverted index that answers it.
//!
//! Each write to an incident's summary makes the incident *pending*. A search reads the pending
//! incidents directly, and all others from the index: a sequence of *segments*, each covering a
//! range of time. Indexing rebuilds the segments that have a pending incident.

mod blocks;
pub mod criteria;
mod direct_list;
mod documents;
pub mod indexing;
pub mod jobs;
pub mod letter_folding;
mod matching;
mod patterns;
pub mod pending;
pub mod reindex;
pub mod routes;
pub mod segments;
pub mod shared_page;
pub mod sort_key;
mod terms;
