use super::checker::Checker;
use crate::neris::catalog::CATALOG;
use crate::neris::section::{
    NerisAlarms, NerisCookingSuppression, NerisFire, NerisOutsideFire, NerisStructureFire, PRESENT,
};

pub fn check_fire(checker: &mut Checker, fire: &NerisFire) {
    let (mut checker, lists) = (checker.enter_object("fire"), &CATALOG.lists);
    checker.require_code("waterSupply", &fire.water_supply, &lists.water_supplies);
    checker.check_codes("appliances", &fire.appliances, &lists.suppression_appliances);
    checker.require_code("investigationNeed", &fire.investigation_need, &lists.investigation_needs);
    checker.check_codes("investigators", &fire.investigators, &lists.investigators);
}

pub fn check_structure_fire(checker: &mut Checker, fire: &NerisStructureFire) {
    let (mut checker, lists) = (checker.enter_object("structureFire"), &CATALOG.lists);
    checker.require_code("arrivalCondition", &fire.arrival_condition, &lists.arrival_conditions);
    checker.require_code("damage", &fire.damage, &lists.damage_levels);
    checker.require_value("floorOfOrigin", &fire.floor_of_origin);
    checker.require_code("roomOfOrigin", &fire.room_of_origin, &lists.rooms);
    checker.require_code("cause", &fire.cause, &lists.structure_fire_causes);
}

pub fn check_outside_fire(checker: &mut Checker, fire: &NerisOutsideFire) {
    let mut checker = checker.enter_object("outsideFire");
    checker.require_code("cause", &fire.cause, &CATALOG.lists.outside_fire_causes);
    checker.check_not_negative("acresBurned", fire.acres_burned);
}

pub fn check_alarms(checker: &mut Checker, alarms: &NerisAlarms) {
    let (checker, lists) = (&mut checker.enter_object("alarms"), &CATALOG.lists);
    let NerisAlarms { smoke_alarm, fire_alarm, other_alarm, fire_suppression } = alarms;
    check_system(checker, "smokeAlarm", &smoke_alarm.presence, |checker| {
        checker.check_codes("types", &smoke_alarm.types, &lists.smoke_alarm_types);
        checker.check_code("operation", &smoke_alarm.operation, &lists.alarm_operations);
    });
    check_system(checker, "fireAlarm", &fire_alarm.presence, |checker| {
        checker.check_codes("types", &fire_alarm.types, &lists.fire_alarm_types);
        checker.check_code("operation", &fire_alarm.operation, &lists.alarm_operations);
    });
    check_system(checker, "otherAlarm", &other_alarm.presence, |checker| {
        checker.check_codes("types", &other_alarm.types, &lists.other_alarm_types);
    });
    check_system(checker, "fireSuppression", &fire_suppression.presence, |checker| {
        checker.check_codes("types", &fire_suppression.types, &lists.fire_suppression_types);
        checker.check_code("operation", &fire_suppression.operation, &lists.suppression_operations);
    });
}

pub fn check_cooking_suppression(checker: &mut Checker, system: &NerisCookingSuppression) {
    check_system(checker, "cookingSuppression", &system.presence, |checker| {
        checker.check_codes("types", &system.types, &CATALOG.lists.cooking_suppression_types);
        checker.check_code("operation", &system.operation, &CATALOG.lists.suppression_operations);
    });
}

/// Requires the `presence` of the system at `field`, and calls `check_details` if it is present.
fn check_system(
    checker: &mut Checker,
    field: &str,
    presence: &Option<String>,
    check_details: impl FnOnce(&mut Checker),
) {
    let mut checker = checker.enter_object(field);
    checker.require_code("presence", presence, &CATALOG.lists.presences);
    if presence.as_deref() == Some(PRESENT) {
        check_details(&mut checker);
    }
}
