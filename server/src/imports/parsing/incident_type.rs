use super::text::{parse_digits, split_words};
use crate::incidents::models::IncidentType;

/// In order of precedence: "Fire alarm" is not a fire, and "Vehicle fire after crash" is one. A
/// keyword that ends with `*` matches the start of a word.
const KEYWORDS: [(IncidentType, &str); 8] = [
    (IncidentType::Ems, "medic* ems"),
    (IncidentType::Hazmat, "monoxide co"),
    (IncidentType::Other, "false alarm* cancel* drill test"),
    (IncidentType::Fire, "fire fires wildfire wildland brush chimney burning explosion arson"),
    (
        IncidentType::Rescue,
        "rescue* extricat* entrap* trapped collision* crash* accident* mva mvc mvi search \
         elevator drown*",
    ),
    (IncidentType::Hazmat, "haz* gas spill* leak* fuel chemical* odor* odour* wire* powerline*"),
    (
        IncidentType::Service,
        "service* assist* lockout standby mutual investigat* smoke flood* tree* pubserv",
    ),
    (
        IncidentType::Ems,
        "aid ambulance als bls cardiac cpr chest breathing respiratory stroke seizure* overdose \
         injur* trauma* sick illness unconscious unresponsive diabetic bleeding fall falls",
    ),
];

/// Proposes a type for an NFIRS code or a description. The preview lists every proposal.
pub fn classify_incident_type(text: &str) -> IncidentType {
    let mut words = split_words(text);
    if let Some(incident_type) = words.first().and_then(|word| classify_nfirs_code(word)) {
        return incident_type;
    }
    // In "2nd alarm fire", the word gives the size of the response.
    words.dedup_by(|word, previous| word == "alarm" && is_alarm_level(previous));
    let has_keyword = |keyword: &str| match keyword.strip_suffix('*') {
        Some(prefix) => words.iter().any(|word| word.starts_with(prefix)),
        None => words.iter().any(|word| word == keyword),
    };
    let entry = KEYWORDS.iter().find(|(_, keywords)| keywords.split(' ').any(has_keyword));
    entry.map_or(IncidentType::Other, |&(incident_type, _)| incident_type)
}

fn is_alarm_level(word: &str) -> bool {
    matches!(word, "st" | "nd" | "rd" | "th" | "second" | "third") || parse_digits(word).is_some()
}

/// A code has three digits, and a department may append a fourth.
fn classify_nfirs_code(word: &str) -> Option<IncidentType> {
    let code = parse_digits(word.get(..3).filter(|_| word.len() <= 4)?)?;
    Some(match code {
        100..=199 => IncidentType::Fire,
        300..=329 => IncidentType::Ems,
        330..=399 => IncidentType::Rescue,
        200..=299 | 400..=499 => IncidentType::Hazmat,
        500..=599 => IncidentType::Service,
        _ => IncidentType::Other,
    })
}
