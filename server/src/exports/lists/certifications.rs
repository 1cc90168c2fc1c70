use std::collections::HashMap;

use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::certifications::expiry::ExpiryFilter;
use crate::certifications::list_queries::list_certifications;
use crate::certifications::models::{Certification, CertificationFilter, ExpiryQuery};
use crate::csv_output::Cell;
use crate::database::encode_id_list;
use crate::exports::context::ExportContext;
use crate::exports::csv_pages::{Column, ExportList, format_variant};
use crate::exports::routes::export_list;
use crate::http::{ApiResult, Page, PageQuery, Query};
use crate::imports::fields::ImportField as Field;
use crate::members::CurrentMember;
use crate::state::AppState;

pub struct CertificationList {
    pub filter: CertificationFilter,
    pub expiry: Option<ExpiryFilter>,
}

pub struct CertificationRow {
    certification: Certification,
    /// Lets an import distinguish members who have the same name.
    member_email: Option<String>,
}

impl ExportList for CertificationList {
    type Row = CertificationRow;
    const NAME: &str = "certifications";
    const COLUMNS: &[Column<Self::Row>] = &[
        (&Field::MemberName, |row, _| Cell::text(&row.certification.member_name)),
        (&Field::MemberEmail, |row, _| Cell::optional_text(row.member_email.as_ref())),
        (&Field::Name, |row, _| Cell::text(&row.certification.name)),
        (&Field::Issuer, |row, _| Cell::text(&row.certification.issuer)),
        (&Field::IssuedOn, |row, _| Cell::text(row.certification.issued_on)),
        (&Field::ExpiresOn, |row, _| Cell::optional_text(row.certification.expires_on)),
        (&"expiryState", |row, _| Cell::text(format_variant(row.certification.expiry_state))),
    ];

    async fn load_page(
        &self,
        connection: &mut MySqlConnection,
        context: &ExportContext,
        page: &PageQuery,
    ) -> ApiResult<Page<Self::Row>> {
        let ExportContext { member, now, .. } = context;
        let Page { items, next_cursor } =
            list_certifications(connection, member, self.filter.clone(), self.expiry, page, *now)
                .await?;
        let emails = load_member_emails(connection, member.department_id, &items).await?;
        let rows = items.into_iter().map(|certification| CertificationRow {
            member_email: emails.get(&certification.member_id).cloned().flatten(),
            certification,
        });
        Ok(Page { items: rows.collect(), next_cursor })
    }
}

async fn load_member_emails(
    connection: &mut MySqlConnection,
    department_id: Uuid,
    certifications: &[Certification],
) -> sqlx::Result<HashMap<Uuid, Option<String>>> {
    sqlx::query!(
        "SELECT members.id, COALESCE(users.email, members.email) AS `email?: String`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (id CHAR(32) PATH '$')) AS ids
         STRAIGHT_JOIN members ON members.department_id = ? AND members.id = UNHEX(ids.id)
         LEFT JOIN users ON users.id = members.user_id",
        encode_id_list(certifications.iter().map(|certification| &certification.member_id)),
        department_id,
    )
    .map(|row| (row.id, row.email))
    .fetch_all(connection)
    .await
    .map(HashMap::from_iter)
}

/// Streams every item of `GET /certifications` as CSV.
#[utoipa::path(
    tag = "exports",
    params(ExpiryQuery, CertificationFilter),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/exports/certifications")]
pub async fn export_certifications(
    state: Data<AppState>,
    member: CurrentMember,
    Query(query): Query<ExpiryQuery>,
    Query(filter): Query<CertificationFilter>,
) -> ApiResult<HttpResponse> {
    export_list(state, member, CertificationList { filter, expiry: query.expiry }).await
}
