//! The record types that can be imported, their fields, and the canonical column names.

use std::fmt;

use serde::{Deserialize, Serialize};
use sqlx::{Decode, Encode};
use utoipa::ToSchema;

use crate::database::impl_text_column;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Encode, Decode)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ImportEntityType {
    Incident,
    Member,
    Apparatus,
    Certification,
    Occupancy,
}
impl_text_column!(ImportEntityType);

/// What a column can be mapped to. `date` is the day of times that have none, and `endDate` that of
/// `clearedAt` and `closedAt`. `coordinates` is `lat` and `lng` in one cell. `number` is the earlier
/// system's, and is stored as `externalNumber` unless that field has a value.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportField {
    Number,
    ExternalNumber,
    Type,
    Date,
    OpenedAt,
    DispatchedAt,
    EnRouteAt,
    OnSceneAt,
    ClearedAt,
    ClosedAt,
    EndDate,
    Notes,
    Address,
    HouseNumber,
    Lat,
    Lng,
    Coordinates,
    Station,
    UnitNumber,
    Kind,
    Status,
    Vin,
    Name,
    FirstName,
    LastName,
    Rank,
    Role,
    Email,
    Phone,
    Active,
    JoinedAt,
    MemberName,
    MemberEmail,
    Issuer,
    IssuedOn,
    ExpiresOn,
}

impl fmt::Display for ImportEntityType {
    /// Writes the type's name in the API.
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

impl fmt::Display for ImportField {
    /// Writes the field's name in the API, which is also its canonical column name.
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

impl ImportEntityType {
    /// Returns the columns of a file that imports with no manual mapping.
    pub fn list_canonical_columns(self) -> &'static [ImportField] {
        use ImportField::*;
        match self {
            Self::Incident => &[
                Number,
                ExternalNumber,
                Type,
                Address,
                Lat,
                Lng,
                Station,
                OpenedAt,
                ClosedAt,
                Notes,
                UnitNumber,
                DispatchedAt,
                EnRouteAt,
                OnSceneAt,
                ClearedAt,
            ],
            Self::Member => &[Name, Role, Rank, Email, Phone, Station, Active, JoinedAt],
            Self::Apparatus => &[UnitNumber, Kind, Status, Vin, Station],
            Self::Certification => &[MemberName, MemberEmail, Name, Issuer, IssuedOn, ExpiresOn],
            Self::Occupancy => &[Name, Address, Lat, Lng, Station],
        }
    }

    /// Returns the canonical columns, then the fields that hold their values in another layout.
    pub fn list_fields(self) -> Vec<ImportField> {
        use ImportField::*;
        let alternative_fields: &[ImportField] = match self {
            Self::Incident => &[Date, EndDate, HouseNumber, Coordinates],
            Self::Member | Self::Certification => &[FirstName, LastName],
            Self::Apparatus => &[],
            Self::Occupancy => &[HouseNumber, Coordinates],
        };
        [self.list_canonical_columns(), alternative_fields].concat()
    }

    /// Returns groups of fields. A mapping needs at least one field of each group.
    pub fn list_required_groups(self) -> &'static [&'static [ImportField]] {
        use ImportField::*;
        match self {
            Self::Incident => &[&[OpenedAt, Date, DispatchedAt]],
            Self::Member => &[&[Name, LastName]],
            Self::Apparatus => &[&[UnitNumber]],
            Self::Certification => &[&[MemberName, LastName, MemberEmail], &[Name], &[IssuedOn]],
            Self::Occupancy => &[&[Address]],
        }
    }
}
