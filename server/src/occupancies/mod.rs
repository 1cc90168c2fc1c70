//! Buildings that the department inspects and plans for.

pub mod routes;
