mod attendance;
mod figures;
mod fixture;
mod output;
mod packs;
mod ranges;
mod response_goal;
mod summary_times;

use crate::imports::support::select_fields;
use crate::reports::support::{apply_report_action, save_report, submit_report};
use crate::support::*;

const JANUARY: &str = "from=2027-01-01&to=2027-01-31";

async fn get_statistics(client: &Client, query: &str) -> Value {
    client.get(&format!("/statistics?{query}")).await.expect_success()
}
