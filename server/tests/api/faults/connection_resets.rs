use std::time::Duration;

use futures_util::future::join_all;
use sqlx::Executor;
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;
use watchdesk_server::database::MAX_CONNECTIONS;

use crate::support::*;

const CLIENT_COUNT: usize = 8;
const REQUESTS_PER_CLIENT: u64 = 100;

/// Sends status changes, and resets each connection a few milliseconds into its request.
async fn send_aborted_requests(app: &TestApp, admin: &Client) {
    let incident_id = admin.open_incident().await;
    for index in 0..REQUESTS_PER_CLIENT {
        let body = json!({"state": if index % 2 == 0 { "responding" } else { "cleared" }});
        let request = [
            format!("POST /incidents/{incident_id}/status HTTP/1.1"),
            format!("Host: {}", app.address),
            format!("Authorization: Bearer {}", admin.sign_access_token().unwrap()),
            format!("X-Department-Id: {}", admin.department_id),
            "Content-Type: application/json".to_owned(),
            format!("Content-Length: {}\r\n\r\n{body}", body.to_string().len()),
        ];

        let mut stream = TcpStream::connect(app.address).await.unwrap();
        stream.set_zero_linger().unwrap();
        stream.write_all(request.join("\r\n").as_bytes()).await.unwrap();
        tokio::time::sleep(Duration::from_millis(index % 10)).await;
        drop(stream);

        // Retries as the app does, which also keeps aborted requests from accumulating.
        admin.post_status(&incident_id, body).await.expect_success();
    }
}

#[tokio::test]
async fn connection_resets_leave_every_pooled_connection_outside_a_transaction() {
    let (app, admin) = TestApp::start_with_admin().await;

    join_all((0..CLIENT_COUNT).map(|_| send_aborted_requests(&app, &admin))).await;

    // Holding the whole pool at once shows that no connection is stuck.
    for connection in join_all((0..MAX_CONNECTIONS).map(|_| app.state.pool.acquire())).await {
        // MySQL and MariaDB both reject this statement inside a transaction.
        let result = connection.unwrap().execute("SET TRANSACTION READ WRITE").await;
        assert!(result.is_ok(), "{result:?}");
    }
}
