use std::io;

use actix_web::get;
use actix_web::web::Data;
use serde::Deserialize;
use utoipa::IntoParams;

use super::calculation::calculate_statistics;
use super::models::Statistics;
use super::scope::{Scope, StatisticsFilter};
use super::table_value::TableValue;
use super::tables::{Table, TableName};
use crate::csv_output::{Cell, CsvAttachment, CsvWriter};
use crate::http::{ApiError, ApiResult, Query};
use crate::members::CurrentMember;
use crate::state::AppState;
use crate::values::DateRangeQuery;

#[derive(Deserialize, IntoParams)]
struct TableQuery {
    /// One table, as a header row and its data rows. Without it, the file has the dates and the
    /// station, then every table under its title.
    #[param(inline)]
    table: Option<TableName>,
}

/// Returns the tables of the board report as a CSV attachment. Durations are `h:mm:ss`.
#[utoipa::path(
    tag = "statistics",
    params(DateRangeQuery, StatisticsFilter, TableQuery),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/statistics/csv")]
pub async fn export_statistics(
    state: Data<AppState>,
    member: CurrentMember,
    Query(dates): Query<DateRangeQuery>,
    Query(filter): Query<StatisticsFilter>,
    Query(query): Query<TableQuery>,
) -> ApiResult<CsvAttachment> {
    let scope = Scope::from_query(&member, &dates, &filter)?;
    let statistics = calculate_statistics(&state, scope).await?;
    Ok(CsvAttachment {
        file_name: format!("statistics-{}-to-{}.csv", statistics.from, statistics.to),
        body: encode_csv(&statistics, query.table).map_err(ApiError::internal)?,
    })
}

fn encode_csv(statistics: &Statistics, table_name: Option<TableName>) -> io::Result<Vec<u8>> {
    let mut writer = CsvWriter::new(Vec::new())?;
    if let Some(name) = table_name {
        write_table(&mut writer, &name.build_table(statistics))?;
        return writer.finish();
    }

    writer.write_row(["From", "To", "Station", "Calls"].map(Cell::text))?;
    writer.write_row([
        Cell::text(statistics.from),
        Cell::text(statistics.to),
        Cell::text(statistics.station_name.as_deref().unwrap_or("All stations")),
        Cell::number(statistics.incident_count),
    ])?;
    for table in TableName::ALL.map(|name| name.build_table(statistics)) {
        writer.write_row([Cell::default()])?;
        writer.write_row([Cell::text(table.title)])?;
        write_table(&mut writer, &table)?;
    }
    writer.finish()
}

fn write_table(writer: &mut CsvWriter<Vec<u8>>, table: &Table) -> io::Result<()> {
    writer.write_row(table.columns.iter().map(Cell::text))?;
    table.rows.iter().try_for_each(|row| writer.write_row(row.iter().map(TableValue::to_csv_cell)))
}
