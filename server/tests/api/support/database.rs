use sqlx::migrate::Migrator;
use sqlx::{AssertSqlSafe, Connection, Executor, MySqlConnection};
use url::Url;

static MIGRATOR: Migrator = sqlx::migrate!();

/// A database that one test uses exclusively until it drops this value.
///
/// Migrating takes longer than a test does, so tests reuse the databases `NAME_test_0`,
/// `NAME_test_1` and so on, where `NAME` is the database that `DATABASE_URL` names.
pub struct TestDatabase {
    pub url: Url,
    name: String,
    /// Holds the named lock, which the database server releases when the connection closes.
    connection: MySqlConnection,
}

impl TestDatabase {
    /// Returns a database that has the current schema and no rows.
    pub async fn acquire() -> Self {
        let mut database = Self::lock_unused().await;
        if database.has_current_schema().await {
            database.delete_rows().await;
        } else {
            database.recreate().await;
            MIGRATOR.run(&mut database.connection).await.unwrap();
        }
        database
    }

    /// Returns a database that has no tables.
    pub async fn acquire_unmigrated() -> Self {
        let mut database = Self::lock_unused().await;
        database.recreate().await;
        database
    }

    async fn lock_unused() -> Self {
        let mut url: Url =
            std::env::var("DATABASE_URL").expect("DATABASE_URL must be set").parse().unwrap();
        let prefix = format!("{}_test", url.path().trim_start_matches('/'));
        url.set_path("");
        // Unoptimized TLS is slow. The end-to-end tests use it where the database offers it.
        if url.query().is_none() {
            url.set_query(Some("ssl-mode=disabled"));
        }
        let mut connection = MySqlConnection::connect(url.as_str()).await.unwrap();

        for name in (0..).map(|index: u32| format!("{prefix}_{index}")) {
            let query = sqlx::query_scalar("SELECT GET_LOCK(?, 0)").bind(&name);
            let is_locked: bool = query.fetch_one(&mut connection).await.unwrap();
            if is_locked {
                url.set_path(&name);
                let mut database = Self { url, name, connection };
                database.kill_leftover_connections().await;
                return database;
            }
        }
        unreachable!("the range of indexes is unbounded")
    }

    /// Ends the transactions that background tasks of the previous test still have open.
    async fn kill_leftover_connections(&mut self) {
        let query = "SELECT CAST(id AS SIGNED) FROM information_schema.processlist WHERE db = ?";
        loop {
            let ids: Vec<i64> = sqlx::query_scalar(query)
                .bind(&self.name)
                .fetch_all(&mut self.connection)
                .await
                .unwrap();
            if ids.is_empty() {
                return;
            }
            for id in ids {
                // `KILL` fails if the connection has closed since the query.
                let _ = self.connection.execute(AssertSqlSafe(format!("KILL {id}"))).await;
            }
        }
    }

    async fn has_current_schema(&mut self) -> bool {
        let query = format!(
            "SELECT checksum FROM `{}`._sqlx_migrations WHERE success ORDER BY version",
            self.name
        );
        let checksums: sqlx::Result<Vec<Vec<u8>>> =
            sqlx::query_scalar(AssertSqlSafe(query)).fetch_all(&mut self.connection).await;
        let expected = MIGRATOR.iter().map(|migration| migration.checksum.to_vec());
        checksums.is_ok_and(|checksums| expected.eq(checksums))
    }

    async fn recreate(&mut self) {
        let name = &self.name;
        let statements =
            format!("DROP DATABASE IF EXISTS `{name}`; CREATE DATABASE `{name}`; USE `{name}`");
        self.connection.execute(AssertSqlSafe(statements)).await.unwrap();
    }

    async fn delete_rows(&mut self) {
        let query = "SELECT CAST(table_name AS CHAR) FROM information_schema.tables
                     WHERE table_schema = ? AND table_name <> '_sqlx_migrations'";
        let tables: Vec<String> = sqlx::query_scalar(query)
            .bind(&self.name)
            .fetch_all(&mut self.connection)
            .await
            .unwrap();

        let mut statements = format!("USE `{}`; SET foreign_key_checks = 0; BEGIN;", self.name);
        statements.extend(tables.iter().map(|table| format!("DELETE FROM `{table}`;")));
        self.connection.execute(AssertSqlSafe(statements + "COMMIT")).await.unwrap();
    }
}
