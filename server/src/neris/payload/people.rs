use serde_json::{Value, json};

use super::build_code_list;
use crate::neris::section::{NerisCasualty, NerisPatient};

pub fn build_casualty(casualty: &NerisCasualty) -> Value {
    let firefighter = casualty.as_firefighter();
    json!({
        "type": casualty.person_type,
        "rank": firefighter.map(|firefighter| &firefighter.rank),
        "years_of_service": firefighter.map(|firefighter| firefighter.years_of_service),
        "casualty": {"injury_or_noninjury": build_injury(casualty)},
        "rescue": casualty.rescue.is_some().then(|| build_rescue(casualty)),
    })
}

fn build_injury(casualty: &NerisCasualty) -> Value {
    if !casualty.is_injured() {
        return json!({"type": casualty.injury});
    }
    json!({
        "type": casualty.injury,
        "cause": casualty.injury_cause,
        "ff_injury_details": casualty.as_firefighter().map(|firefighter| json!({
            "job_classification": firefighter.job_classification,
            "duty_type": firefighter.duty,
            "action_type": firefighter.activity,
            "ppe_items": build_code_list(&firefighter.protective_equipment),
        })),
    })
}

fn build_rescue(casualty: &NerisCasualty) -> Value {
    let method =
        casualty.is_rescued_by_firefighter().then(|| json!({"type": casualty.rescue_method}));
    json!({
        "ffrescue_or_nonffrescue": {"type": casualty.rescue, "removal_or_nonremoval": method},
        "mayday": casualty.has_mayday().then(|| json!({"mayday": true})),
    })
}

pub fn build_patient(patient: &NerisPatient) -> Value {
    json!({
        "patient_care_evaluation": patient.care,
        "patient_status": patient.status,
        "transport_disposition": patient.transport,
        "patient_care_report_id": patient.care_report_number,
    })
}
