use chrono::NaiveDate;
use futures_util::TryStreamExt;
use serde_json::json;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::references::Reference;
use super::{Record, UNKNOWN_VALUE, build_sample_record};
use crate::certifications::expiry::validate_expiry_date;
use crate::certifications::history::link_certifications;
use crate::certifications::queries::{NewCertification, insert_certifications};
use crate::imports::fields::ImportField as Field;
use crate::imports::models::{ImportErrorCode, ImportSampleRecord};
use crate::imports::parsing::text::normalize_text;
use crate::imports::planning::duplicates::{DuplicateKey, DuplicateMatcher};
use crate::imports::planning::row_reader::RowReader;
use crate::imports::run::Run;
use crate::imports::settings::Source;

const HOLDER_FIELDS: [Field; 4] =
    [Field::MemberName, Field::LastName, Field::MemberEmail, Field::FirstName];

pub struct CertificationRecord {
    certification: NewCertification,
    member_name: String,
}

fn build_certification_key(
    member_id: Uuid,
    name: &str,
    issuer: &str,
    issued_on: NaiveDate,
) -> DuplicateKey {
    let parts = [
        member_id.to_string(),
        normalize_text(name),
        normalize_text(issuer),
        issued_on.to_string(),
    ];
    DuplicateKey::from_parts(parts.iter().map(String::as_str))
}

/// Returns the holder's id and stored name.
fn read_holder(reader: &mut RowReader) -> Option<(Uuid, String)> {
    let name = reader.read_person_name(Field::MemberName);
    let email = reader.read_email(Field::MemberEmail);
    reader.require_value(&HOLDER_FIELDS, name.as_ref().or(email.as_ref()))?;
    match reader.references.roster.find_member(name.as_deref(), email.as_deref()) {
        Ok(member) => Some((member.id, member.name.clone())),
        Err(code) if name.is_some() => reader.reject_field(&HOLDER_FIELDS, code),
        Err(code) => reader.reject_field(&[Field::MemberEmail], code),
    }
}

impl Record for CertificationRecord {
    fn parse_row(reader: &mut RowReader) -> Option<Self> {
        let holder = read_holder(reader);
        let name = reader.read_required_text(Field::Name);
        let issuer = reader.read_text(&[Field::Issuer]).unwrap_or_else(|| UNKNOWN_VALUE.to_owned());
        let expires_on = reader.read_date(Field::ExpiresOn);
        let issued_on = reader.read_date(Field::IssuedOn);
        let issued_on = reader.require_value(&[Field::IssuedOn], issued_on)?;
        if validate_expiry_date(issued_on, expires_on).is_err() {
            return reader.reject_field(&[Field::ExpiresOn], ImportErrorCode::OutOfOrder);
        }
        let (id, name, (member_id, member_name)) = (Uuid::now_v7(), name?, holder?);
        let certification = NewCertification { id, member_id, name, issuer, issued_on, expires_on };
        Some(Self { certification, member_name })
    }

    fn id(&self) -> Uuid {
        self.certification.id
    }

    fn build_key(&self) -> DuplicateKey {
        let NewCertification { member_id, name, issuer, issued_on, .. } = &self.certification;
        build_certification_key(*member_id, name, issuer, *issued_on)
    }

    fn list_references(&self) -> impl Iterator<Item = &Reference> {
        std::iter::empty()
    }

    fn build_sample(&self) -> ImportSampleRecord {
        build_sample_record([
            (Field::MemberName, json!(self.member_name)),
            (Field::Name, json!(self.certification.name)),
            (Field::Issuer, json!(self.certification.issuer)),
            (Field::IssuedOn, json!(self.certification.issued_on)),
            (Field::ExpiresOn, json!(self.certification.expires_on)),
        ])
    }

    async fn match_stored_records(
        connection: &mut MySqlConnection,
        source: &Source,
        _: &[Self],
        matcher: &mut DuplicateMatcher,
    ) -> sqlx::Result<()> {
        let mut rows = sqlx::query!(
            "SELECT member_id, name, issuer, issued_on,
                    duplicate_key AS `imported_key?: DuplicateKey`
             FROM certifications
             LEFT JOIN imported_records
               ON imported_records.department_id = certifications.department_id AND record_id = id
             WHERE certifications.department_id = ?",
            source.department_id,
        )
        .fetch(connection);
        while let Some(row) = rows.try_next().await? {
            let key = build_certification_key(row.member_id, &row.name, &row.issuer, row.issued_on);
            matcher.match_record(row.imported_key.into_iter().chain([key])).await;
        }
        Ok(())
    }

    async fn insert_records(
        connection: &mut MySqlConnection,
        run: &Run,
        records: &[Self],
    ) -> sqlx::Result<()> {
        let department_id = run.actor.department_id;
        let certifications = records.iter().map(|record| &record.certification);
        insert_certifications(connection, department_id, certifications).await?;
        let ids: Vec<Uuid> = records.iter().map(Record::id).collect();
        link_certifications(connection, department_id, &ids).await
    }

    /// Newest first, so that a renewal is stored before the certification that it supersedes.
    fn sort_records(records: &mut [Self]) {
        records.sort_by_key(|record| std::cmp::Reverse(record.certification.issued_on));
    }
}
