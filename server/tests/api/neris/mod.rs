mod archive;
mod checklist;
mod drafts;
mod parts;
mod payloads;
mod sections;
mod settings;
pub mod support;
