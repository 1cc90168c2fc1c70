//! The tables and columns of the archive. Columns are listed explicitly, so that a new one is never
//! exported by default. `tests/api/exports/schema.rs` lists the omitted ones.

/// Columns that hold JSON. Their SQL type does not show it, because MariaDB stores JSON as text.
pub const JSON_COLUMNS: [&str; 4] = ["neris", "nfpa_rating", "settings", "snapshot"];
pub const ENUM_KEY_COLUMNS: [&str; 3] = ["category", "owner_type", "stage"];

/// Column names are separated by whitespace.
pub struct Table {
    pub name: &'static str,
    /// Unique within a department, and in the order of an index.
    key_columns: &'static str,
    other_columns: &'static str,
}

impl Table {
    const fn new(
        name: &'static str,
        key_columns: &'static str,
        other_columns: &'static str,
    ) -> Self {
        Self { name, key_columns, other_columns }
    }

    pub fn iter_key_columns(&self) -> impl Iterator<Item = &'static str> {
        self.key_columns.split_whitespace()
    }

    pub fn iter_columns(&self) -> impl Iterator<Item = &'static str> {
        self.iter_key_columns().chain(self.other_columns.split_whitespace())
    }

    /// Returns a `FROM` expression that has the table's columns and `department_id`.
    pub fn build_source(&self) -> String {
        match self.name {
            "departments" => "(SELECT *, id AS department_id FROM departments) AS source".into(),
            "members" => "(SELECT members.*, users.email AS account_email
                           FROM members LEFT JOIN users ON users.id = user_id) AS source"
                .into(),
            // The primary key starts with an `ENUM`, whose sort expression cannot use an index.
            "media_references" => "media_references FORCE INDEX (media_references_by_key)".into(),
            name => format!("{name} FORCE INDEX (PRIMARY)"),
        }
    }
}

/// Each table precedes the tables that it references. The archive is not read in one transaction,
/// and in this order a row that is created meanwhile is never exported without its parent row.
pub const TABLES: &[Table] = &[
    Table::new(
        "activity_entries",
        "at id",
        "actor_id action entity_type entity_id entity_label subject_label",
    ),
    Table::new("activity_notes", "id", "note created_at"),
    Table::new(
        "imports",
        "id",
        "entity_type file_name status settings row_count created_count skipped_count error_count
         deleted_count created_at created_by",
    ),
    Table::new("invites", "id", "email role member_id created_at expires_at used_at revoked_at"),
    Table::new("media_references", "media_key owner_type owner_id list_index", ""),
    Table::new("media", "media_key", "uploaded_by byte_count created_at"),
    Table::new("report_revisions", "id", "report_id revision_number snapshot"),
    Table::new("report_personnel", "report_id member_id", ""),
    Table::new("report_apparatus", "report_id apparatus_id", ""),
    Table::new(
        "reports",
        "id",
        "incident_id author_id version narrative actions_taken dispatched_at en_route_at
         on_scene_at cleared_at property_loss injuries submitted_at updated_at review_comment
         returned_by returned_at approved_by approved_at amendment_reason revision_count neris",
    ),
    Table::new(
        "responder_statuses",
        "incident_id timeline_index",
        "id member_id state changed_at occurred_at recorded_by is_forced is_historical",
    ),
    Table::new(
        "incident_apparatus",
        "incident_id apparatus_id",
        "assigned_at dispatched_at en_route_at on_scene_at cleared_at",
    ),
    Table::new(
        "incidents",
        "id",
        "number_year number_sequence external_number type address lat lng notes station_id
         occupancy_id status report_status opened_at closed_at voided_at created_at created_by
         is_imported",
    ),
    Table::new("equipment_defects", "apparatus_id id", "check_id item_id resolved_at resolved_by"),
    Table::new(
        "equipment_check_items",
        "apparatus_id check_id item_id",
        "list_index name serial result note",
    ),
    Table::new(
        "equipment_checks",
        "apparatus_id id",
        "checked_by checked_at odometer notes ok_count missing_count defective_count",
    ),
    Table::new(
        "equipment_items",
        "apparatus_id id",
        "name serial last_checked_at created_at removed_at",
    ),
    Table::new("maintenance_entries", "apparatus_id id", "date description cost"),
    Table::new(
        "apparatus",
        "id",
        "unit_number kind status vin station_id last_checked_at removed_at",
    ),
    Table::new("training_attendees", "session_id member_id", ""),
    Table::new("training_sessions", "id", "topic date hours instructor category"),
    Table::new("training_targets", "category", "hours"),
    Table::new("training_designations", "member_id", "is_officer is_driver"),
    Table::new(
        "certification_reminders",
        "certification_id expires_on stage recipient_id",
        "sent_at",
    ),
    Table::new(
        "certifications",
        "id",
        "member_id name issuer issued_on expires_on superseded_by_id",
    ),
    Table::new(
        "inspections",
        "id",
        "occupancy_id date inspector_id result violations follow_up_date previous_inspection_id
         created_at created_by",
    ),
    Table::new(
        "pre_plans",
        "id",
        "occupancy_id version hazards hydrant_note access_notes contact_role contact_phone
         nfpa_rating updated_at updated_by",
    ),
    Table::new("occupancies", "id", "name address lat lng station_id removed_at"),
    Table::new("notification_preferences", "member_id", "email_on_new_incident"),
    Table::new(
        "members",
        "id",
        "name rank_title role email account_email phone active station_id joined_at",
    ),
    Table::new("stations", "id", "name removed_at"),
    Table::new("response_goals", "department_id", "response_seconds target_percent"),
    Table::new(
        "departments",
        "id",
        "name type time_zone created_at neris_id neris_default_city neris_default_state",
    ),
];
