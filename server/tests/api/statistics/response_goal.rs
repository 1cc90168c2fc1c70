use super::fixture::{Fixture, QUARTER};
use super::get_statistics;
use crate::support::*;

const PATH: &str = "/statistics/response-goal";

fn build_goal(response_seconds: i32, target_percent: i32) -> Value {
    json!({"responseSeconds": response_seconds, "targetPercent": target_percent})
}

#[tokio::test]
async fn saved_goal_replaces_the_default_in_one_department() {
    let (app, admin) = TestApp::start_with_admin().await;

    admin.put(PATH, build_goal(540, 90)).await.expect_success();

    assert_eq!(admin.get(PATH).await.body, build_goal(540, 90));
    assert_eq!(app.create_admin().await.get(PATH).await.body, build_goal(600, 80));
}

#[tokio::test]
async fn saved_goal_records_an_activity_entry() {
    let (app, admin) = TestApp::start_with_admin().await;

    admin.put(PATH, build_goal(540, 90)).await.expect_success();

    let actions = app.list_activity_actions(&admin.department_id).await;
    assert_eq!(actions, ["department_created", "response_goal_updated"]);
}

#[tokio::test]
async fn goal_is_met_at_exactly_its_time_and_share() {
    let Fixture { admin, .. } = &Fixture::create().await;

    for (goal, count, percent, is_met) in [
        (build_goal(600, 80), 4, 80.0, true),
        (build_goal(600, 81), 4, 80.0, false),
        (build_goal(599, 80), 3, 60.0, false),
    ] {
        admin.put(PATH, goal.clone()).await.expect_success();

        let result = json!({"withinGoalCount": count, "percent": percent, "isMet": is_met});
        assert_eq!(get_statistics(admin, QUARTER).await["responseGoal"], merge_json(goal, result));
    }
}

#[tokio::test]
async fn value_out_of_range_gets_a_field_error() {
    let (_app, admin) = TestApp::start_with_admin().await;

    for (goal, field) in [
        (build_goal(0, 80), "responseSeconds"),
        (build_goal(7201, 80), "responseSeconds"),
        (build_goal(600, -1), "targetPercent"),
        (build_goal(600, 101), "targetPercent"),
    ] {
        admin.put(PATH, goal).await.assert_field_error(field, "invalid_value");
    }
}
