use std::sync::Arc;

use serde_json::json;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::references::{Reference, normalize_station_name};
use super::roster::list_stored_members;
use super::{Record, build_sample_record};
use crate::imports::added_columns::count_added_columns;
use crate::imports::fields::ImportField as Field;
use crate::imports::models::{ImportErrorCode, ImportSampleRecord};
use crate::imports::parsing::choices::{parse_active, parse_role};
use crate::imports::parsing::text::{normalize_person_name, normalize_text};
use crate::imports::planning::duplicates::{DuplicateKey, DuplicateMatcher};
use crate::imports::planning::row_reader::RowReader;
use crate::imports::run::Run;
use crate::imports::settings::Source;
use crate::members::models::{Member, Role};
use crate::members::queries::insert_members;

pub struct MemberRecord {
    member: Member,
    station: Option<Arc<Reference>>,
    /// A hash of all the row's original cells, because two members with one name can differ only
    /// in an unmapped column, such as a badge number.
    cell_key: DuplicateKey,
}

/// The name and the email address or, without an address, the name, phone, rank and station.
fn build_member_key(
    name: &str,
    email: Option<&str>,
    phone: Option<&str>,
    rank: &str,
    station_name: Option<&str>,
) -> DuplicateKey {
    let name = normalize_person_name(name);
    if let Some(email) = email {
        return DuplicateKey::from_parts([name.as_str(), email]);
    }
    let phone: String = phone.unwrap_or_default().matches(char::is_numeric).collect();
    let station = normalize_station_name(station_name.unwrap_or_default());
    DuplicateKey::from_parts([name.as_str(), &phone, &normalize_text(rank), &station])
}

/// An account's address identifies its member under any spelling of the name. Other addresses do
/// not, because a family can share one.
fn build_account_key(email: &str) -> DuplicateKey {
    DuplicateKey::from_parts([email])
}

impl Record for MemberRecord {
    fn parse_row(reader: &mut RowReader) -> Option<Self> {
        let name = reader.read_person_name(Field::Name);
        let name = reader.require_value(&[Field::Name, Field::LastName, Field::FirstName], name);
        let role = reader.parse_cell(Field::Role, ImportErrorCode::InvalidChoice, parse_role);
        let active = reader.parse_cell(Field::Active, ImportErrorCode::InvalidChoice, parse_active);
        let joined_at = reader.read_instant(Field::JoinedAt).unwrap_or(reader.source.now);
        let station = reader.read_station();
        let (department_id, role) = (reader.source.department_id, role.unwrap_or(Role::Responder));
        let member = Member {
            rank: reader.read_text(&[Field::Rank]).unwrap_or_default(),
            email: reader.read_email(Field::Email),
            phone: reader.read_text(&[Field::Phone]),
            station_id: station.as_ref().map(|station| station.id),
            station_name: station.as_ref().map(|station| station.name.clone()),
            active: active.unwrap_or(true),
            ..Member::new(department_id, None, name?, role, joined_at)
        };
        let added_count = count_added_columns(reader.source.header.as_ref());
        let cell_key = DuplicateKey::from_parts(reader.row.iter_cells().skip(added_count));
        Some(Self { member, station, cell_key })
    }

    fn id(&self) -> Uuid {
        self.member.id
    }

    fn build_key(&self) -> DuplicateKey {
        let Member { name, email, phone, rank, station_name, .. } = &self.member;
        build_member_key(name, email.as_deref(), phone.as_deref(), rank, station_name.as_deref())
    }

    fn build_alternate_key(&self) -> Option<DuplicateKey> {
        self.member.email.as_deref().map(build_account_key)
    }

    fn build_row_key(&self) -> DuplicateKey {
        if self.member.email.is_some() { self.build_key() } else { self.cell_key }
    }

    fn list_references(&self) -> impl Iterator<Item = &Reference> {
        self.station.as_deref().into_iter()
    }

    fn build_sample(&self) -> ImportSampleRecord {
        let member = &self.member;
        build_sample_record([
            (Field::Name, json!(member.name)),
            (Field::Role, json!(member.role)),
            (Field::Rank, json!(member.rank)),
            (Field::Email, json!(member.email)),
            (Field::Phone, json!(member.phone)),
            (Field::Station, json!(member.station_name)),
            (Field::Active, json!(member.active)),
            (Field::JoinedAt, json!(member.joined_at)),
        ])
    }

    async fn match_stored_records(
        connection: &mut MySqlConnection,
        source: &Source,
        _: &[Self],
        matcher: &mut DuplicateMatcher,
    ) -> sqlx::Result<()> {
        for member in list_stored_members(connection, source.department_id).await? {
            let (email, phone) = (member.email.as_deref(), member.phone.as_deref());
            let station_name = member.station_name.as_deref();
            let key = build_member_key(&member.name, email, phone, &member.rank, station_name);
            let account_key = member.user_id.and(email).map(build_account_key);
            matcher
                .match_record([member.imported_key, Some(key), account_key].into_iter().flatten())
                .await;
        }
        Ok(())
    }

    async fn insert_records(
        connection: &mut MySqlConnection,
        _: &Run,
        records: &[Self],
    ) -> sqlx::Result<()> {
        insert_members(connection, records.iter().map(|record| &record.member)).await
    }
}
