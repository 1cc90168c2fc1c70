//! Compares a member's hours with the targets that apply to that member.

use std::collections::HashMap;

use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::designations::TrainingDesignations;
use super::models::TrainingCategory;
use super::targets::TrainingTargets;

pub type HoursByCategory = HashMap<TrainingCategory, Decimal>;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingProgress {
    /// The hours in all categories.
    pub total_hours: Decimal,
    /// The hours that count toward a target: each category's, capped at its target. Overall
    /// progress is `creditedHours` out of `targetHours`.
    pub credited_hours: Decimal,
    /// The sum of the targets that apply to the member. It can be 0.
    pub target_hours: Decimal,
    /// Every category, in the order of `TrainingCategory`.
    pub categories: Vec<TrainingCategoryProgress>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainingCategoryProgress {
    pub category: TrainingCategory,
    pub hours: Decimal,
    /// Null if the category has no target, or its target does not apply to the member. Never 0.
    #[schema(required)]
    pub target_hours: Option<Decimal>,
}

pub fn calculate_progress(
    hours: &HoursByCategory,
    targets: &TrainingTargets,
    designations: TrainingDesignations,
) -> TrainingProgress {
    let categories = TrainingCategory::ALL.map(|category| TrainingCategoryProgress {
        category,
        hours: hours.get(&category).copied().unwrap_or_default(),
        target_hours: find_applicable_target(category, targets, designations),
    });
    TrainingProgress {
        total_hours: hours.values().sum(),
        credited_hours: categories
            .iter()
            .filter_map(|entry| Some(entry.hours.min(entry.target_hours?)))
            .sum(),
        target_hours: categories.iter().filter_map(|entry| entry.target_hours).sum(),
        categories: categories.into(),
    }
}

fn find_applicable_target(
    category: TrainingCategory,
    targets: &TrainingTargets,
    designations: TrainingDesignations,
) -> Option<Decimal> {
    let target = match category {
        TrainingCategory::Company => Some(targets.company),
        TrainingCategory::Facility => Some(targets.facility),
        TrainingCategory::Officer => designations.is_officer.then_some(targets.officer),
        TrainingCategory::Driver => designations.is_driver.then_some(targets.driver),
        TrainingCategory::Hazmat => Some(targets.hazmat),
        TrainingCategory::Ems => Some(targets.ems),
        TrainingCategory::Other => Some(targets.other),
    };
    target.filter(|hours| !hours.is_zero())
}

#[cfg(test)]
mod tests {
    use super::TrainingCategory::*;
    use super::*;

    fn list_targeted_categories(is_officer: bool, is_driver: bool) -> Vec<TrainingCategory> {
        let targets = TrainingTargets::from_overrides(&HashMap::new());
        let designations = TrainingDesignations { is_officer, is_driver };
        let progress = calculate_progress(&HashMap::new(), &targets, designations);
        let targeted = progress.categories.iter().filter(|entry| entry.target_hours.is_some());
        targeted.map(|entry| entry.category).collect()
    }

    #[test]
    fn officer_and_driver_targets_apply_only_to_designated_members() {
        assert_eq!(list_targeted_categories(false, false), [Company, Facility, Hazmat]);
        assert_eq!(list_targeted_categories(true, false), [Company, Facility, Officer, Hazmat]);
        assert_eq!(list_targeted_categories(false, true), [Company, Facility, Driver, Hazmat]);
    }

    #[test]
    fn hours_above_a_target_or_without_one_earn_no_credit() {
        let hours = [(Company, 10), (Hazmat, 8), (Officer, 3), (Ems, 4)];
        let hours = hours.map(|(category, hours)| (category, Decimal::from(hours))).into();
        let targets = TrainingTargets::from_overrides(&HashMap::new());
        let designations = TrainingDesignations { is_officer: false, is_driver: false };

        let progress = calculate_progress(&hours, &targets, designations);

        assert_eq!(progress.total_hours, Decimal::from(25));
        assert_eq!(progress.credited_hours, Decimal::from(10 + 6));
        assert_eq!(progress.target_hours, Decimal::from(192 + 18 + 6));
    }
}
