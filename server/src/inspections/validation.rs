use std::collections::BTreeSet;

use chrono::NaiveDate;
use sqlx::MySqlConnection;

use super::models::{InspectionContent, InspectionLinks, InspectionResult};
use super::queries::find_inspection_date;
use crate::http::{ApiResult, FieldError, FieldErrorCode};
use crate::members::queries::validate_member_ids;
use crate::occupancies::lock::LockedOccupancy;

pub async fn validate_inspection(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
    links: &InspectionLinks,
    content: &InspectionContent,
) -> ApiResult<()> {
    let errors = [
        find_violations_error(content),
        find_follow_up_date_error(content),
        find_link_error(connection, occupancy, links, content.date).await?,
    ];
    let errors: Vec<FieldError> = errors.into_iter().flatten().collect();
    if !errors.is_empty() {
        return Err(errors.into());
    }
    let inspector_ids = BTreeSet::from([content.inspector_id]);
    validate_member_ids(connection, occupancy.department_id, "inspectorId", &inspector_ids).await
}

fn find_violations_error(content: &InspectionContent) -> Option<FieldError> {
    (content.result == InspectionResult::Fail && content.violations.is_empty()).then(|| {
        FieldError::new("violations", FieldErrorCode::Required, "is required when result is fail")
    })
}

fn find_follow_up_date_error(content: &InspectionContent) -> Option<FieldError> {
    let follow_up_date = content.follow_up_date?;
    if content.result == InspectionResult::Pass {
        let message = format!("({follow_up_date}) must be null when result is pass");
        return Some(FieldError::new("followUpDate", FieldErrorCode::InvalidValue, message));
    }
    (follow_up_date < content.date).then(|| {
        let message = format!("({follow_up_date}) must not precede date ({})", content.date);
        FieldError::new("followUpDate", FieldErrorCode::OutOfOrder, message)
    })
}

/// Requires a chain of follow-ups to stay within one occupancy and in date order.
async fn find_link_error(
    connection: &mut MySqlConnection,
    occupancy: &LockedOccupancy,
    links: &InspectionLinks,
    date: NaiveDate,
) -> sqlx::Result<Option<FieldError>> {
    if let Some(id) = links.previous_inspection_id {
        let Some(previous_date) = find_inspection_date(connection, occupancy, id).await? else {
            let message = format!("({id}) is not an inspection of occupancy {}", occupancy.id);
            let code = FieldErrorCode::UnknownReference;
            return Ok(Some(FieldError::new("previousInspectionId", code, message)));
        };
        if date < previous_date {
            let message = format!("({date}) must not precede inspection {id} ({previous_date})");
            return Ok(Some(FieldError::new("date", FieldErrorCode::OutOfOrder, message)));
        }
    }
    if let Some(id) = links.next_inspection_id
        && let Some(next_date) = find_inspection_date(connection, occupancy, id).await?
        && date > next_date
    {
        let message = format!("({date}) must not follow inspection {id} ({next_date})");
        return Ok(Some(FieldError::new("date", FieldErrorCode::OutOfOrder, message)));
    }
    Ok(None)
}
