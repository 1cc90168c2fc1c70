//! Queries that filter and count occupancies.

use chrono::NaiveDate;
use sqlx::{MySql, MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::address::AddressKey;
use super::list_keys::build_search_patterns;
use super::models::{OccupancyCounts, OccupancyFilter};
use crate::http::{ApiResult, Page, PageQuery};

/// Builds its SQL at run time, because the number of search words varies.
pub async fn list_occupancy_ids(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    station_id: Option<Uuid>,
    filter: &OccupancyFilter,
    page: &PageQuery,
    today: NaiveDate,
) -> ApiResult<Page<Uuid>> {
    let mut query = QueryBuilder::new("SELECT sort_key, id FROM occupancies FORCE INDEX ");
    query.push(match filter.address {
        Some(_) => "(occupancies_by_building)",
        None => "(occupancies_by_address)",
    });
    query.push(" WHERE department_id = ").push_bind(department_id);
    if let Some(station_id) = station_id {
        query.push(" AND station_id = (SELECT id FROM stations WHERE department_id = ");
        query.push_bind(department_id).push(" AND id = ").push_bind(station_id);
        query.push(" AND removed_at IS NULL)");
    }
    push_filter_conditions(&mut query, department_id, filter, today);
    if let Some((sort_key, id)) = page.decode_cursor::<(String, Uuid)>()? {
        query.push(" AND sort_key >= ").push_bind(&sort_key);
        query.push(" AND (sort_key > ").push_bind(&sort_key);
        query.push(" OR id > ").push_bind(id).push(")");
    }
    query.push(" ORDER BY sort_key, id LIMIT ").push_bind(page.row_limit());

    let rows: Vec<(String, Uuid)> = query.build_query_as().fetch_all(connection).await?;
    let Page { items, next_cursor } = page.build_page(rows, Clone::clone);
    Ok(Page { items: items.into_iter().map(|(_, id)| id).collect(), next_cursor })
}

fn push_filter_conditions(
    query: &mut QueryBuilder<MySql>,
    department_id: Uuid,
    filter: &OccupancyFilter,
    today: NaiveDate,
) {
    query.push(if filter.removed {
        " AND removed_at IS NOT NULL"
    } else {
        " AND removed_at IS NULL"
    });
    for pattern in filter.search.iter().flat_map(|search| build_search_patterns(search)) {
        query.push(" AND search_text LIKE ").push_bind(pattern);
    }
    if let Some(address) = &filter.address {
        let key = AddressKey::from_address(address);
        query.push(" AND building_key = ").push_bind(key.building);
        query.push(" AND unit_key = ").push_bind(key.unit);
    }
    if filter.follow_up_due {
        query.push(" AND id IN (SELECT occupancy_id FROM inspections WHERE department_id = ");
        query.push_bind(department_id);
        query.push(" AND open_follow_up_date <= ").push_bind(today).push(")");
    }
    if filter.no_pre_plan {
        query.push(" AND NOT has_pre_plan");
    }
}

pub async fn count_occupancies(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    station_id: Option<Uuid>,
    today: NaiveDate,
) -> sqlx::Result<OccupancyCounts> {
    sqlx::query_as!(
        OccupancyCounts,
        "SELECT COUNT(*) AS total_count, COUNT(IF(has_pre_plan, NULL, 1)) AS no_pre_plan_count,
                (SELECT COUNT(DISTINCT occupancy_id)
                 FROM inspections FORCE INDEX (inspections_by_open_follow_up)
                 STRAIGHT_JOIN occupancies AS due
                   ON due.department_id = inspections.department_id AND due.id = occupancy_id
                 WHERE inspections.department_id = ? AND open_follow_up_date <= ?
                   AND (? IS NULL OR due.station_id =
                     (SELECT id FROM stations
                      WHERE department_id = ? AND id = ? AND removed_at IS NULL)))
                  AS `follow_up_due_count!`
         FROM occupancies
         WHERE department_id = ? AND removed_at IS NULL
           AND (? IS NULL OR station_id =
             (SELECT id FROM stations WHERE department_id = ? AND id = ? AND removed_at IS NULL))",
        department_id,
        today,
        station_id,
        department_id,
        station_id,
        department_id,
        station_id,
        department_id,
        station_id,
    )
    .fetch_one(connection)
    .await
}
