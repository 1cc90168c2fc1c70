//! The column names that suggest each field, in lower case without spaces or punctuation.

use super::fields::{ImportEntityType, ImportField};

/// Returns the names for `field`, most specific first.
pub fn list_aliases(entity_type: ImportEntityType, field: ImportField) -> Vec<String> {
    use ImportEntityType::{Apparatus, Certification, Occupancy};
    use ImportField::*;
    let aliases = match (field, entity_type) {
        (Number, _) => [
            combine_words("incident inc run call event cad case report alarm", IDENTIFIERS),
            list_words("no num id incident run call"),
        ]
        .concat(),
        (ExternalNumber, _) => Vec::new(),
        (Type, _) => [
            combine_words(
                "incident inc call run event alarm nfirs",
                "type typecode typedescription code",
            ),
            list_words(
                "typeofcall typeofincident nfirs primarysituation situationfound situation nature \
                 natureofcall callnature problem category",
            ),
        ]
        .concat(),
        (Date, _) => {
            list_date_names("incident inc call alarm run event received opened reported dispatch")
        }
        (EndDate, _) => list_date_names("cleared clear closed close"),
        (OpenedAt, _) => [
            list_time_names("opened received callreceived alarm reported created"),
            combine_words("call incident inc event run open start", "datetime dttm timestamp time"),
            list_words("timeofcall datetime dateandtime timestamp time"),
        ]
        .concat(),
        (DispatchedAt, _) => [
            list_time_names("dispatched dispatch unitdispatched notified paged toned assigned"),
            list_words("timeout"),
        ]
        .concat(),
        (EnRouteAt, _) => [
            list_time_names("enroute unitenroute responding responded"),
            // "Response time" is a duration.
            list_words("responsedatetime responsedttm responsetimestamp"),
        ]
        .concat(),
        (OnSceneAt, _) => {
            list_time_names("onscene arrival arrived arrive firstarrival unitarrived atscene")
        }
        (ClearedAt, _) => [
            list_time_names("cleared clear unitcleared lastunitcleared available inservice"),
            list_words("timein"),
        ]
        .concat(),
        (ClosedAt, _) => list_time_names("closed close incidentclosed end completed"),
        (Notes, _) => list_words("note narrative comments comment remarks description details"),
        (Address, _) => [
            combine_words("full street incident property site location", "address"),
            list_words("address1 addressline1 addr location incidentlocation street streetname"),
        ]
        .concat(),
        (HouseNumber, _) => combine_words("house street address", "number no num"),
        (Lat, _) => list_words("latitude gpslat gpslatitude y"),
        (Lng, _) => list_words("longitude lon long gpslng gpslon gpslong gpslongitude x"),
        (Coordinates, _) => list_words(
            "coords latlng latlon latlong latitudelongitude gps point geolocation geometry geom \
             thegeom wkt position location",
        ),
        (Station, _) => [
            combine_words("station", "name number no id area"),
            list_words("firestation homestation assignedstation firstdue firehouse sta stn"),
        ]
        .concat(),
        (UnitNumber, Apparatus) => [list_unit_names(), list_words("name number no id")].concat(),
        (UnitNumber, _) => {
            [list_unit_names(), list_words("units firstunitonscene firstunit")].concat()
        }
        (Kind, _) => list_words("type unittype apparatustype vehicletype category class"),
        (Status, _) => list_words("servicestatus unitstatus inservice active"),
        (Vin, _) => list_words("vinnumber vinno vehicleidentificationnumber"),
        (Name, Certification) => [
            list_words("certification certificate cert"),
            combine_words("certification certificate cert course", "name type title"),
            list_words("credential qualification license licence course title type name"),
        ]
        .concat(),
        (Name, Occupancy) => [
            combine_words("occupancy business building property facility site location", "name"),
            list_words("occupancy business building property facility occupant dba"),
        ]
        .concat(),
        (Name | MemberName, _) => list_words(
            "fullname membername employeename name member employee firefighter holder personnel",
        ),
        (FirstName, _) => list_words("first givenname forename fname"),
        (LastName, _) => list_words("last surname familyname lname"),
        (Rank, _) => list_words("ranktitle title position jobtitle role"),
        (Role, _) => list_words("accesslevel access permission"),
        (Email | MemberEmail, _) => list_words("email emailaddress mail workemail personalemail"),
        (Phone, _) => list_words(
            "mobile cell mobilephone cellphone mobilenumber cellnumber phonenumber phoneno \
             telephone tel homephone",
        ),
        (Active, _) => list_words("isactive status memberstatus"),
        (JoinedAt, _) => [
            list_date_names("joined join hire hired start"),
            list_words("joined hired membersince"),
        ]
        .concat(),
        (Issuer, _) => list_words(
            "issuedby issuingagency issuingauthority issuingbody certifyingagency agency authority \
             provider organization",
        ),
        (IssuedOn, _) => [
            list_date_names(
                "issued issue certification cert completed completion earned effective",
            ),
            list_words("issued completed obtained date"),
        ]
        .concat(),
        (ExpiresOn, _) => [
            list_date_names("expires expiration expiry expire exp renewal"),
            list_words("expires expiration expiry exp validuntil validthrough validto"),
        ]
        .concat(),
    };
    // The canonical name comes first, unless the list gives it another rank.
    let canonical_name = field.to_string().to_lowercase();
    let leading_name = (!aliases.contains(&canonical_name)).then_some(canonical_name);
    leading_name.into_iter().chain(aliases).collect()
}

const IDENTIFIERS: &str = "number no num nbr id";

fn list_words(words: &str) -> Vec<String> {
    words.split(' ').map(str::to_owned).collect()
}

/// Returns each word of `prefixes` joined to each word of `suffixes`.
fn combine_words(prefixes: &str, suffixes: &str) -> Vec<String> {
    let add_suffixes = |prefix| suffixes.split(' ').map(move |suffix| format!("{prefix}{suffix}"));
    prefixes.split(' ').flat_map(add_suffixes).collect()
}

fn list_unit_names() -> Vec<String> {
    [
        combine_words("unit apparatus vehicle truck", "number no num id name"),
        list_words("unit apparatus callsign radioname vehicle truck rig"),
    ]
    .concat()
}

fn list_time_names(events: &str) -> Vec<String> {
    [
        combine_words(events, "at datetime dttm dt timestamp time"),
        combine_words("datetime time timeof", events),
        list_words(events),
        list_date_names(events),
    ]
    .concat()
}

fn list_date_names(events: &str) -> Vec<String> {
    [combine_words(events, "date on"), combine_words("date dateof", events)].concat()
}
