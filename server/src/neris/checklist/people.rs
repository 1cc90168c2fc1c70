use super::checker::Checker;
use crate::neris::catalog::{CATALOG, NerisPart};
use crate::neris::models::NerisChecklistCode as Code;
use crate::neris::record::NerisRecord;
use crate::neris::section::{NerisCasualty, NerisFirefighter, NerisSection};

pub fn check_casualties(checker: &mut Checker, record: &NerisRecord) {
    let casualties = &record.section.casualties;
    let injured_count = casualties.iter().filter(|casualty| casualty.is_injured()).count();
    let reported_count = usize::try_from(record.report.content.injuries).unwrap_or(0);
    // Outside a fire, `injuries` can count patients, whom NERIS does not record as casualties.
    if record.parts.contains(&NerisPart::Fire) && injured_count < reported_count {
        checker.add_item("casualties", Code::FewerThanInjuries);
    }
    for (index, casualty) in casualties.iter().enumerate() {
        check_casualty(&mut checker.enter_element("casualties", index), casualty);
    }
}

fn check_casualty(checker: &mut Checker, casualty: &NerisCasualty) {
    let lists = &CATALOG.lists;
    checker.require_code("personType", &casualty.person_type, &lists.person_types);
    checker.require_code("injury", &casualty.injury, &lists.injuries);
    if casualty.is_injured() {
        checker.check_code("injuryCause", &casualty.injury_cause, &lists.injury_causes);
    }
    // NERIS records a mayday inside the rescue.
    if casualty.has_mayday() {
        checker.require_value("rescue", &casualty.rescue);
    }
    checker.check_code("rescue", &casualty.rescue, &lists.rescues);
    if casualty.is_rescued_by_firefighter() {
        checker.require_code("rescueMethod", &casualty.rescue_method, &lists.rescue_methods);
    }
    if let Some(firefighter) = casualty.as_firefighter() {
        let mut checker = checker.enter_object("firefighter");
        checker.check_not_negative("yearsOfService", firefighter.years_of_service);
        if casualty.is_injured() {
            check_firefighter_injury(&mut checker, firefighter);
        }
    }
}

fn check_firefighter_injury(checker: &mut Checker, firefighter: &NerisFirefighter) {
    let lists = &CATALOG.lists;
    let NerisFirefighter { job_classification, duty, activity, protective_equipment, .. } =
        firefighter;
    checker.check_code("jobClassification", job_classification, &lists.job_classifications);
    checker.check_code("duty", duty, &lists.duties);
    checker.check_code("activity", activity, &lists.injury_activities);
    checker.check_codes("protectiveEquipment", protective_equipment, &lists.protective_equipment);
}

pub fn check_patients(checker: &mut Checker, section: &NerisSection) {
    if section.patients.is_empty() && section.no_action_reason.is_none() {
        checker.add_item("patients", Code::Required);
    }
    for (index, patient) in section.patients.iter().enumerate() {
        let mut checker = checker.enter_element("patients", index);
        checker.require_code("care", &patient.care, &CATALOG.lists.patient_care);
        checker.check_code("status", &patient.status, &CATALOG.lists.patient_statuses);
        checker.check_code("transport", &patient.transport, &CATALOG.lists.patient_transports);
    }
}
