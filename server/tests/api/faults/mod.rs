//! Single faults. `npm run check:faults` injects them into real processes, under load.

mod connection_resets;
mod deadlocks;
mod migrations;
mod outages;
mod proxy;
