use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MAX_DEGREE: u8 = 4;

/// The four quadrants of an NFPA 704 diamond.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NfpaRating {
    health: NfpaDegree,
    flammability: NfpaDegree,
    instability: NfpaDegree,
    #[serde(default)]
    #[schema(required)]
    special_hazards: BTreeSet<NfpaSpecialHazard>,
}

/// A degree of hazard, from 0 (minimal) to 4 (severe).
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "u8")]
pub struct NfpaDegree(u8);

/// A symbol in the white quadrant: a struck-through W, OX or SA.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NfpaSpecialHazard {
    WaterReactive,
    Oxidizer,
    SimpleAsphyxiant,
}

impl TryFrom<u8> for NfpaDegree {
    type Error = String;

    fn try_from(degree: u8) -> Result<Self, String> {
        if degree > MAX_DEGREE {
            return Err(format!("must be between 0 and {MAX_DEGREE}, received {degree}"));
        }
        Ok(Self(degree))
    }
}
