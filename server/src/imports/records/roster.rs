//! The department's members, as rows identify them.

use std::collections::HashMap;

use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::imports::models::ImportErrorCode;
use crate::imports::parsing::text::normalize_person_name;
use crate::imports::planning::duplicates::DuplicateKey;

pub struct StoredMember {
    pub id: Uuid,
    pub user_id: Option<Uuid>,
    pub name: String,
    pub rank: String,
    pub email: Option<String>,
    pub phone: Option<String>,
    pub station_name: Option<String>,
    pub imported_key: Option<DuplicateKey>,
}

pub async fn list_stored_members(
    connection: &mut MySqlConnection,
    department_id: Uuid,
) -> sqlx::Result<Vec<StoredMember>> {
    sqlx::query_as!(
        StoredMember,
        "SELECT members.id, user_id, members.name, rank_title AS `rank`,
                COALESCE(users.email, members.email) AS email, phone,
                stations.name AS `station_name?`, duplicate_key AS `imported_key?: DuplicateKey`
         FROM members
         LEFT JOIN users ON users.id = members.user_id
         LEFT JOIN stations
           ON stations.department_id = members.department_id AND stations.id = members.station_id
          AND stations.removed_at IS NULL
         LEFT JOIN imported_records
           ON imported_records.department_id = members.department_id AND record_id = members.id
         WHERE members.department_id = ?",
        department_id,
    )
    .fetch_all(connection)
    .await
}

pub struct Roster {
    members: Vec<StoredMember>,
    /// Indexes in `members`, by email address and by normalized name.
    indexes_by_key: HashMap<String, Vec<usize>>,
}

impl Roster {
    pub fn new(members: Vec<StoredMember>) -> Self {
        let mut indexes_by_key = HashMap::<_, Vec<_>>::new();
        for (index, member) in members.iter().enumerate() {
            for key in member.email.iter().cloned().chain([normalize_person_name(&member.name)]) {
                indexes_by_key.entry(key).or_default().push(index);
            }
        }
        Self { members, indexes_by_key }
    }

    /// Finds a member by `email` or, if no single member has it, by `name`.
    pub fn find_member(
        &self,
        name: Option<&str>,
        email: Option<&str>,
    ) -> Result<&StoredMember, ImportErrorCode> {
        let email_matches = self.list_indexes(email);
        let mut name_matches =
            self.list_indexes(name.map(normalize_person_name).as_deref()).to_vec();
        name_matches.retain(|index| email_matches.is_empty() || email_matches.contains(index));
        match (email_matches, &name_matches[..]) {
            (&[index], _) | (_, &[index]) => Ok(&self.members[index]),
            ([], []) => Err(ImportErrorCode::UnknownMember),
            _ => Err(ImportErrorCode::AmbiguousMember),
        }
    }

    fn list_indexes(&self, key: Option<&str>) -> &[usize] {
        key.and_then(|key| self.indexes_by_key.get(key)).map_or(&[], Vec::as_slice)
    }
}
