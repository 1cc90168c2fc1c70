//! Reads a department's rows of any `Table` as JSON, with keyset pagination.

use chrono::{DateTime, NaiveDate, NaiveDateTime, Utc};
use rust_decimal::Decimal;
use serde_json::{Value, json};
use sqlx::mysql::MySqlRow;
use sqlx::{Column, MySql, MySqlPool, QueryBuilder, Row, TypeInfo, ValueRef};
use uuid::Uuid;

use super::tables::{ENUM_KEY_COLUMNS, JSON_COLUMNS, Table};

pub const PAGE_ROW_COUNT: usize = 500;

pub struct TableReader {
    table: &'static Table,
    department_id: Uuid,
    /// The key of the last row read. It is empty before the first page.
    after_key: Vec<KeyValue>,
}

enum KeyValue {
    Id(Uuid),
    Time(NaiveDateTime),
    Integer(i64),
}

impl TableReader {
    pub fn new(table: &'static Table, department_id: Uuid) -> Self {
        Self { table, department_id, after_key: Vec::new() }
    }

    /// Returns the next `PAGE_ROW_COUNT` rows, or fewer at the end of the table.
    pub async fn read_page(&mut self, pool: &MySqlPool) -> sqlx::Result<Vec<Value>> {
        // Caching a statement for each table would evict the statements of frequent requests.
        let rows = self.build_query().build().persistent(false).fetch_all(pool).await?;
        if let Some(row) = rows.last() {
            let key_indexes = self.table.iter_columns().count()..row.len();
            self.after_key =
                key_indexes.map(|index| decode_key(row, index)).collect::<Result<_, _>>()?;
        }
        rows.iter().map(|row| self.decode_record(row)).collect()
    }

    /// Selects the table's columns, then its sort key.
    fn build_query(&self) -> QueryBuilder<MySql> {
        let key_columns: Vec<_> = self.table.iter_key_columns().collect();
        let sort_key: Vec<_> = self.table.iter_key_columns().map(build_sort_expression).collect();
        let mut query = QueryBuilder::new(format!(
            "SELECT {}, {} FROM {} WHERE department_id = ",
            Vec::from_iter(self.table.iter_columns()).join(", "),
            sort_key.join(", "),
            self.table.build_source(),
        ));
        query.push_bind(self.department_id);
        // MySQL makes no index range from `(a, b) > (?, ?)`, so the comparison is expanded.
        for (expression, value) in sort_key.iter().zip(&self.after_key) {
            bind_key(query.push(format!(" AND ({expression} > ")), value);
            bind_key(query.push(format!(" OR {expression} = ")), value);
        }
        if !self.after_key.is_empty() {
            // Excludes the row that equals `after_key` in every column.
            query.push(" AND FALSE").push(")".repeat(self.after_key.len()));
        }
        query.push(format!(" ORDER BY {} LIMIT {PAGE_ROW_COUNT}", key_columns.join(", ")));
        query
    }

    fn decode_record(&self, row: &MySqlRow) -> sqlx::Result<Value> {
        let columns = self.table.iter_columns().enumerate();
        columns.map(|(index, name)| Ok((name, decode_value(row, index)?))).collect()
    }
}

/// An `ENUM` sorts by its index but compares as text, unless it is converted to a number.
fn build_sort_expression(column: &str) -> String {
    if ENUM_KEY_COLUMNS.contains(&column) {
        format!("CAST({column} + 0 AS SIGNED)")
    } else {
        column.to_owned()
    }
}

fn bind_key(query: &mut QueryBuilder<MySql>, value: &KeyValue) {
    match value {
        KeyValue::Id(id) => query.push_bind(id),
        KeyValue::Time(time) => query.push_bind(time),
        KeyValue::Integer(integer) => query.push_bind(integer),
    };
}

fn decode_key(row: &MySqlRow, index: usize) -> sqlx::Result<KeyValue> {
    Ok(match row.column(index).type_info().name() {
        "BINARY" => KeyValue::Id(row.try_get(index)?),
        "DATETIME" => KeyValue::Time(row.try_get(index)?),
        "DATE" => KeyValue::Time(row.try_get::<NaiveDate, _>(index)?.into()),
        "INT UNSIGNED" => KeyValue::Integer(row.try_get::<u32, _>(index)?.into()),
        _ => KeyValue::Integer(row.try_get(index)?),
    })
}

fn decode_value(row: &MySqlRow, index: usize) -> sqlx::Result<Value> {
    if row.try_get_raw(index)?.is_null() {
        return Ok(Value::Null);
    }
    let column = row.column(index);
    if JSON_COLUMNS.contains(&column.name()) {
        return row.try_get(index);
    }
    Ok(match column.type_info().name() {
        "BINARY" => json!(row.try_get::<Uuid, _>(index)?),
        "BOOLEAN" => json!(row.try_get::<bool, _>(index)?),
        "SMALLINT" | "INT" | "BIGINT" => json!(row.try_get::<i64, _>(index)?),
        "INT UNSIGNED" | "BIGINT UNSIGNED" => json!(row.try_get::<u64, _>(index)?),
        "DOUBLE" => json!(row.try_get::<f64, _>(index)?),
        "DECIMAL" => json!(row.try_get::<Decimal, _>(index)?.to_string()),
        "DATE" => json!(row.try_get::<NaiveDate, _>(index)?),
        "DATETIME" => json!(row.try_get::<DateTime<Utc>, _>(index)?),
        _ => Value::String(row.try_get(index)?),
    })
}
