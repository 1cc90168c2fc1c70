//! Lists the ids that a request can hold, from the OpenAPI document, so that none is forgotten.

use super::table::{Row, format_operation};
use crate::support::*;

/// An id in a request, other than the one that starts its path.
pub struct IdField {
    pub operation_id: String,
    pub name: String,
    pub location: Location,
}

pub enum Location {
    /// The index among the path's segments.
    Path(usize),
    Query,
    /// The keys from the root of the body. `None` is the first item of an array.
    Body(Vec<Option<String>>),
}

pub fn list_id_fields(document: &Value, row: &Row) -> Vec<IdField> {
    let method = row.method.as_str().to_lowercase();
    let mut paths = document["paths"].as_object().unwrap().iter();
    let (route, path_item) = paths
        .find(|(route, _)| format_operation(&method, route) == format_operation(&method, row.path))
        .unwrap();
    let operation = &path_item[&method];

    let mut fields = Vec::new();
    let segments = route.split('/').enumerate().filter(|(_, segment)| segment.starts_with('{'));
    for (index, segment) in segments.skip(1).filter(|(_, segment)| segment.ends_with("Id}")) {
        fields.push((segment.trim_matches(['{', '}']).to_owned(), Location::Path(index)));
    }
    for parameter in operation["parameters"].as_array().into_iter().flatten() {
        let name = parameter["name"].as_str().unwrap();
        if parameter["in"] == "query" && is_id(name, &parameter["schema"]) {
            fields.push((name.to_owned(), Location::Query));
        }
    }
    for (_, content) in operation["requestBody"]["content"].as_object().into_iter().flatten() {
        fields.extend(list_body_ids(document, &content["schema"], &[]));
    }

    let operation_id = operation["operationId"].as_str().unwrap();
    let build_field =
        |(name, location)| IdField { operation_id: operation_id.to_owned(), name, location };
    fields.into_iter().map(build_field).collect()
}

fn list_body_ids(
    document: &Value,
    schema: &Value,
    keys: &[Option<String>],
) -> Vec<(String, Location)> {
    if let Some(reference) = schema["$ref"].as_str() {
        return list_body_ids(document, document.pointer(&reference[1..]).unwrap(), keys);
    }
    if let Some(items) = schema.get("items") {
        return list_body_ids(document, items, &[keys, &[None]].concat());
    }
    if let Some(name) = keys.iter().flatten().next_back().filter(|name| is_id(name, schema)) {
        return vec![(name.clone(), Location::Body(keys.to_vec()))];
    }

    let mut fields = Vec::new();
    for part in ["oneOf", "allOf"].iter().filter_map(|name| schema[name].as_array()).flatten() {
        fields.extend(list_body_ids(document, part, keys));
    }
    for (name, property) in schema["properties"].as_object().into_iter().flatten() {
        fields.extend(list_body_ids(document, property, &[keys, &[Some(name.clone())]].concat()));
    }
    fields
}

/// `nerisId` is a department's number in the national registry, and names no record here.
fn is_id(name: &str, schema: &Value) -> bool {
    let has_id_suffix = ["Id", "Ids", "Key", "Keys"].iter().any(|suffix| name.ends_with(suffix));
    schema["format"] == "uuid" || (has_id_suffix && name != "nerisId")
}

impl IdField {
    /// The client chooses this id for the record that the request creates.
    pub fn is_new_record_id(&self) -> bool {
        self.name == "id" || self.name == "key"
    }

    /// Returns the variable whose value is the id of a record of the kind that this field names.
    pub fn get_variable_name(&self) -> &'static str {
        match (self.name.as_str(), self.operation_id.as_str()) {
            ("apparatusId" | "apparatusIds", _) | ("id", "create_apparatus") => "apparatus",
            ("checkId", _) | ("id", "create_equipment_check") => "check",
            ("defectId", _) => "defect",
            ("entryId", _) | ("id", "create_maintenance_entry" | "resolve_equipment_defect") => {
                "maintenance"
            }
            ("floorPlanKey" | "key" | "photoKey" | "photoKeys", _) => "image",
            ("incidentId", _) | ("id", "create_incident") => "incident",
            ("itemId", _) | ("id", "create_equipment_item") => "item",
            ("memberId", "create_invite") => "unlinked_member",
            ("attendeeIds" | "authorId" | "inspectorId" | "memberId" | "personnelIds", _)
            | ("id", "create_member") => "member",
            ("occupancyId", _) | ("id", "create_occupancy") => "occupancy",
            ("previousInspectionId", _) | ("id", "create_inspection") => "inspection",
            ("stationId", _) | ("id", "create_station") => "station",
            ("id", "change_status") => "status_change",
            ("id", "create_certification" | "renew_certification") => "certification",
            ("id", "create_department") => "department",
            ("id", "create_invite") => "invite",
            ("id", "create_note") => "note",
            ("id", "create_pre_plan") => "pre_plan",
            ("id", "create_report") => "draft_report",
            ("id", "create_training_session") => "training_session",
            (name, operation_id) => panic!("get_variable_name needs {name} of {operation_id}"),
        }
    }
}
